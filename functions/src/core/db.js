import { Mutex } from 'async-mutex';
import { Timestamp } from 'firebase-admin/firestore';

const BATCH_SIZE = 200;

function withDates(value) {
  if (value instanceof Timestamp) return value.toDate();
  if (Array.isArray(value)) return value.map(withDates);
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, withDates(item)]));
}

const plainDocuments = {
  toFirestore: (data) => data,
  fromFirestore: (snapshot) => ({ ...withDates(snapshot.data()), id: snapshot.id }),
};

/**
 * Firestore, with documents read as plain objects. Transactions that share a `lock` queue up in
 * this process instead of colliding. That only saves retries: each is correct without it.
 */
export function createDatabase(firestore) {
  const mutexes = new Map();

  async function transaction(work, { lock } = {}) {
    if (!lock) return firestore.runTransaction(work);
    const mutex = mutexes.get(lock) ?? new Mutex();
    mutexes.set(lock, mutex);
    try {
      return await mutex.runExclusive(() => firestore.runTransaction(work));
    } finally {
      if (!mutex.isLocked()) mutexes.delete(lock);
    }
  }

  return {
    collection: (name) => firestore.collection(name).withConverter(plainDocuments),
    batch: () => firestore.batch(),
    transaction,
  };
}

export async function read(ref, tx) {
  const snapshot = await (tx ? tx.get(ref) : ref.get());
  return snapshot.data() ?? null;
}

export async function list(query, tx) {
  const snapshot = await (tx ? tx.get(query) : query.get());
  return snapshot.docs.map((doc) => doc.data());
}

export async function count(query) {
  return (await query.count().get()).data().count;
}

/** Walks a query of any size in batches of snapshots, so that memory stays flat. */
export async function* batchesOf(query, size = BATCH_SIZE) {
  let page = query.limit(size);
  for (;;) {
    const { docs } = await page.get();
    if (docs.length > 0) yield docs;
    if (docs.length < size) return;
    page = query.startAfter(docs.at(-1)).limit(size);
  }
}

export async function deleteAll(query) {
  for await (const docs of batchesOf(query)) {
    const batch = query.firestore.batch();
    docs.forEach((doc) => batch.delete(doc.ref));
    await batch.commit();
  }
}
