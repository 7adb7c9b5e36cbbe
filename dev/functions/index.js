import { createBackend } from '../../functions/src/backend.js';
import { createDevPorts } from './ports.js';

export const { call, files, api, hooks, runJob, sweep, daily, beforeCreate, beforeSignIn } =
  createBackend(createDevPorts);
