const OPERATORS = { '==': (a, b) => a === b, in: (a, b) => b.includes(a) };

/** The `database` port over `documents`, a plain object keyed by path. */
export function createFakeDatabase(documents = {}) {
  const watchers = new Set();

  const readDoc = (path) =>
    documents[path] ? { ...documents[path], id: path.split('/')[1] } : null;
  const readList = ({ collection, where = [], limit }) =>
    Object.keys(documents)
      .filter((path) => path.startsWith(`${collection}/`))
      .map(readDoc)
      .filter(
        (record) =>
          record &&
          where.every(([field, operator, value]) => OPERATORS[operator](record[field], value)),
      )
      .slice(0, limit);

  const watching = (read) => (target, onValue) => {
    const watcher = () => onValue(read(target));
    watchers.add(watcher);
    Promise.resolve().then(() => watchers.has(watcher) && watcher());
    return () => watchers.delete(watcher);
  };

  async function set(path, fields) {
    documents[path] = fields;
    [...watchers].forEach((watcher) => watcher());
  }

  return {
    watchDoc: watching(readDoc),
    watchList: watching(readList),
    set,
    update: (path, fields) => set(path, { ...documents[path], ...fields }),
    remove: (path) => set(path, undefined),
    serverTime: () => Date.now(),

    readDoc,
    readList,
    watcherCount: () => watchers.size,
  };
}
