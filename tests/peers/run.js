import { execa } from 'execa';
import { missingPeers } from './support/programs.js';

const problems = missingPeers();

if (problems.length > 0) {
  console.error(['The peer tests need the real programs:', ...problems].join('\n  '));
  process.exitCode = 1;
} else {
  const args = ['run', '--project', 'peers', ...process.argv.slice(2)];
  const vitest = await execa('vitest', args, {
    preferLocal: true,
    reject: false,
    stdio: 'inherit',
  });
  process.exitCode = vitest.exitCode ?? 1;
}
