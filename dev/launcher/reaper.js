import { execa } from 'execa';

/** The process groups of all that descends from a process. The Firebase CLI gives Java its own. */
async function groupsUnder(rootPid) {
  const { stdout = '' } = await execa({ reject: false })`ps -A -o pid= -o ppid= -o pgid=`;
  const table = stdout.split('\n').map((row) => row.trim().split(/\s+/).map(Number));
  const under = (parent) =>
    table.filter(([, ppid]) => ppid === parent).flatMap(([pid, , group]) => [group, ...under(pid)]);
  return under(rootPid);
}

/**
 * A shell that kills a detached program, and all that it started, as soon as its own input ends.
 * That happens on `reap()`, and also when this process dies without warning.
 */
export function startReaper(pid) {
  const shell = execa('sh', ['-c', 'for group in $(sort -u); do kill -s KILL -- "-$group"; done'], {
    detached: true,
    reject: false,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  const note = (group) => shell.stdin.write(`${group}\n`);
  note(pid);

  return {
    noteDescendants: async () => (await groupsUnder(pid)).forEach(note),
    async reap() {
      shell.stdin.end();
      await shell;
    },
  };
}
