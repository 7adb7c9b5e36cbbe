import { Query } from 'firebase-admin/firestore';
import { afterAll, afterEach, expect } from 'vitest';
import { missingIndex } from '../support/indexes.js';

// Every query passes through here on its way to the emulator. indexes.test.js proves that it does.
export const missing = new Set();
const { toProto } = Query.prototype;

Query.prototype.toProto = function checkedProto(...args) {
  const request = toProto.apply(this, args);
  const index = missingIndex(request.structuredQuery);
  if (index) missing.add(index);
  return request;
};

afterEach(() => {
  const found = [...missing];
  missing.clear();
  expect(found, 'queries with no index in firestore.indexes.json').toEqual([]);
});

afterAll(() => {
  Query.prototype.toProto = toProto;
});
