import {
  collection,
  deleteDoc,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { AppError, withTimeout } from '../../utils/errors';

function withMillis(value) {
  if (value instanceof Timestamp) return value.toMillis();
  if (Array.isArray(value)) return value.map(withMillis);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, withMillis(inner)]));
}

const toRecord = (snapshot) =>
  snapshot.exists()
    ? { ...withMillis(snapshot.data({ serverTimestamps: 'estimate' })), id: snapshot.id }
    : null;

const toAppError = (error) =>
  error.code === 'permission-denied' ? new AppError('forbidden') : error;

function watch(target, read, onValue, onError) {
  // Offline, Firestore answers from its empty cache, which would read as "you have no faxes".
  let hasReachedServer = false;
  return onSnapshot(
    target,
    { includeMetadataChanges: true },
    (snapshot) => {
      hasReachedServer ||= !snapshot.metadata.fromCache;
      if (hasReachedServer) onValue(read(snapshot));
    },
    (error) => onError(toAppError(error)),
  );
}

const write = (request) =>
  withTimeout(request).catch((error) => {
    throw toAppError(error);
  });

/** Reads give times as milliseconds. Writes and filters take Dates, or `serverTime()`. */
export function createDatabasePort(firestore) {
  const toQuery = (list) =>
    query(
      collection(firestore, list.collection),
      ...(list.where ?? []).map((clause) => where(...clause)),
      ...(list.orderBy ?? []).map((clause) => orderBy(...clause)),
      ...(list.limit ? [limit(list.limit)] : []),
    );

  return {
    watchDoc: (path, onValue, onError) => watch(doc(firestore, path), toRecord, onValue, onError),
    watchList: (list, onValue, onError) =>
      watch(toQuery(list), ({ docs }) => docs.map(toRecord), onValue, onError),
    set: (path, fields) => write(setDoc(doc(firestore, path), fields)),
    update: (path, fields) => write(updateDoc(doc(firestore, path), fields)),
    remove: (path) => write(deleteDoc(doc(firestore, path))),
    serverTime: serverTimestamp,
  };
}
