import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { execa } from 'execa';

const SUITES = [
  ['vitest', ['run', '--project', 'outside']],
  ['playwright', ['test', '--project', 'outside']],
];

// npm runs a script from the project's root, and keeps the caller's own folder in INIT_CWD.
const folder = process.argv[2] && resolve(process.env.INIT_CWD ?? '.', process.argv[2]);

if (!folder || !existsSync(folder)) {
  console.error('Usage: npm run test:outside -- DIR, where DIR is the folder of outside files.');
  process.exit(2);
}

for (const [command, args] of SUITES) {
  const env = { FAXWREN_OUTSIDE_DIR: folder };
  const { failed } = await execa(command, args, {
    env,
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  if (failed) process.exitCode = 1;
}
