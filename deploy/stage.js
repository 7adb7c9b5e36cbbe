import { stageFunctions } from './stageFunctions.js';

console.log(`The functions are staged in ${await stageFunctions()}.`);
