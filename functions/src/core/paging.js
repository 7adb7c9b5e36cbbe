import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import { list } from './db.js';

/** A place in a list, by time and id, which stays valid when its document is deleted. */
export const cursorOf = (item, timeField) => `${item[timeField].getTime()}-${item.id}`;

export const cursorSchema = z
  .string()
  .regex(/^\d{13}-\w[\w-]{0,127}$/, 'Use a cursor from an earlier answer.')
  .transform((cursor) => [new Date(Number(cursor.slice(0, 13))), cursor.slice(14)]);

export const newestFirst = (query, timeField) =>
  query.orderBy(timeField, 'desc').orderBy(FieldPath.documentId(), 'desc');

export const whereGiven = (query, fields) =>
  Object.entries(fields).reduce(
    (narrowed, [field, value]) => (value == null ? narrowed : narrowed.where(field, '==', value)),
    query,
  );

/** One page of a query, newest first, between `from` (inclusive) and `until` where given. */
export async function readPage(query, timeField, { from, until, cursor, limit }) {
  let page = query;
  if (from) page = page.where(timeField, '>=', from);
  if (until) page = page.where(timeField, '<', until);
  page = newestFirst(page, timeField);
  if (cursor) page = page.startAfter(...cursor);

  const found = await list(page.limit(limit + 1));
  const items = found.slice(0, limit);
  return { items, nextCursor: found.length > limit ? cursorOf(items.at(-1), timeField) : null };
}
