import { readFileSync } from 'node:fs';

// The emulator runs any query, so the tests check each one against the indexes that are deployed.
const { indexes, fieldOverrides } = JSON.parse(
  readFileSync(new URL('../../firestore.indexes.json', import.meta.url)),
);

const EQUALITIES = ['EQUAL', 'IN', 'IS_NULL'];

const filtersOf = (where) =>
  where
    ? (where.compositeFilter?.filters.flatMap(filtersOf) ?? [
        where.fieldFilter ?? where.unaryFilter,
      ])
    : [];

/** Describes the index that a Firestore `StructuredQuery` lacks, or gives null. */
export function missingIndex({ from: [{ collectionId }], where, orderBy = [] }) {
  const filtered = (isEquality) =>
    filtersOf(where)
      .filter(({ op }) => EQUALITIES.includes(op) === isEquality)
      .map(({ field }) => field.fieldPath);
  const equal = filtered(true).sort();
  const directions = new Map([
    ...filtered(false).map((path) => [path, 'ASCENDING']),
    ...orderBy.map(({ field, direction }) => [field.fieldPath, direction]),
  ]);
  directions.delete('__name__');
  const sorted = [...directions].map((pair) => pair.join(' '));
  const here = ({ collectionGroup }) => collectionGroup === collectionId;

  const isExempt = (path) =>
    fieldOverrides.filter(here).some(({ fieldPath }) => fieldPath === path.split('.')[0]);
  const needsNoComposite = sorted.length === 0 || (sorted.length === 1 && equal.length === 0);
  if (needsNoComposite && ![...equal, ...directions.keys()].some(isExempt)) return null;

  const wanted = [...equal, ...sorted].join(', ');
  const offered = ({ fields }) =>
    [
      ...fields
        .slice(0, equal.length)
        .map(({ fieldPath }) => fieldPath)
        .sort(),
      ...fields.slice(equal.length).map(({ fieldPath, order }) => `${fieldPath} ${order}`),
    ].join(', ');
  return indexes.filter(here).some((index) => offered(index) === wanted)
    ? null
    : `${collectionId}(${wanted})`;
}

/** The indexes that the queries in one request of the web SDK's listen channel lack. */
export function missingIndexesOf(request) {
  if (!request.url().includes('Firestore/Listen/channel')) return [];
  return [...new URLSearchParams(request.postData() ?? '')]
    .filter(([name]) => name.endsWith('__data__'))
    .map(([, json]) => JSON.parse(json).addTarget?.query?.structuredQuery)
    .flatMap((query) => (query && missingIndex(query)) ?? []);
}
