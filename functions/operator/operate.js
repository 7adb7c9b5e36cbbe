import { z } from 'zod';
import { Refusal } from '@faxwren/domain/refusal.js';
import { audit, systemCaller } from '../src/audit/record.js';
import { COMMANDS } from './commands.js';

const synopsis = (name) =>
  [name, ...Object.keys(COMMANDS[name].args ?? {}).map((arg) => arg.toUpperCase())].join(' ');

export const USAGE = [
  'Usage: npm run operator -- --project ID [--settings FILE]... COMMAND\n',
  ...Object.entries(COMMANDS).map(([name, { about }]) => `  ${synopsis(name).padEnd(30)}${about}`),
].join('\n');

function parseCommand([name, ...words]) {
  if (!Object.hasOwn(COMMANDS, name)) throw new Refusal('usage', USAGE);
  const { args: shape = {}, ...command } = COMMANDS[name];
  const names = Object.keys(shape);
  const { data } = z
    .object(shape)
    .safeParse(Object.fromEntries(names.map((arg, at) => [arg, words[at]])));
  if (!data || words.length > names.length) {
    throw new Refusal('usage', `Usage: ${synopsis(name)}\n${command.about}.`);
  }
  return { ...command, name, args: data };
}

async function uidOf(ctx, email) {
  const { users } = await ctx.auth.getUsers([{ email: email.toLowerCase() }]);
  if (users.length === 0) throw new Refusal('not_found', `No account has the address ${email}.`);
  return users[0].uid;
}

/** Runs one command, audits it whether it succeeds or fails, and gives the text to print. */
export async function operate(words, makeContext) {
  const { name, args, run, needsSettings = false } = parseCommand(words);
  const ctx = makeContext({ needsSettings });
  const uid = args.email && (await uidOf(ctx, args.email));
  const record = (suffix) =>
    audit(ctx, systemCaller(null), `operator.${name.replaceAll('-', '_')}${suffix}`, {
      subjectId: uid ?? args.id,
    });

  const output = await run(ctx, args, uid && systemCaller(uid)).catch(async (error) => {
    await record('_failed');
    throw error;
  });
  await record('');
  return output;
}
