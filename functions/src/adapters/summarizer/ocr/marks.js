export const INK_BELOW = 140;

function inkRuns({ data, width }, y) {
  const runs = [];
  const row = y * width;
  for (let x = 0; x < width; x += 1) {
    if (data[row + x] >= INK_BELOW) continue;
    const start = x;
    while (x < width && data[row + x] < INK_BELOW) x += 1;
    runs.push({ y, start, end: x, parent: null });
  }
  return runs;
}

function rootOf(run) {
  let root = run;
  while (root.parent) root = root.parent;
  if (run !== root) run.parent = root;
  return root;
}

function joinTouching(above, below) {
  let first = 0;
  for (const run of below) {
    while (first < above.length && above[first].end < run.start) first += 1;
    for (let at = first; at < above.length && above[at].start <= run.end; at += 1) {
      const [upper, lower] = [rootOf(above[at]), rootOf(run)];
      if (upper !== lower) lower.parent = upper;
    }
  }
}

function measure(runs) {
  let [left, right, area] = [Infinity, 0, 0];
  for (const { start, end } of runs) {
    left = Math.min(left, start);
    right = Math.max(right, end);
    area += end - start;
  }
  const top = runs[0].y;
  return { runs, area, left, top, width: right - left, height: runs.at(-1).y - top + 1 };
}

/** Every connected patch of ink on a grey page, as its box and its horizontal runs, top down. */
export function findMarks(page) {
  const rows = Array.from({ length: page.height }, (_, y) => inkRuns(page, y));
  rows.forEach((row, y) => joinTouching(rows[y - 1] ?? [], row));

  const runsByRoot = new Map();
  for (const run of rows.flat()) {
    const root = rootOf(run);
    if (!runsByRoot.has(root)) runsByRoot.set(root, []);
    runsByRoot.get(root).push(run);
  }
  return [...runsByRoot.values()].map(measure);
}
