import { expect, test } from 'vitest';

/** The port must have at least three free numbers in area code 415. */
export function numbersContract({ port: numbers }) {
  const search = (limit = 100) => numbers.search({ areaCode: '415', limit });

  test('finds numbers of one area code, up to the limit', async () => {
    expect(await search(2)).toEqual(Array(2).fill(expect.stringMatching(/^\+1415\d{7}$/)));
    expect(await numbers.search({ areaCode: '999', limit: 2 })).toEqual([]);
  });

  test('a number is off the list from its order to its release, and both can be repeated', async () => {
    const [e164] = await search();
    await numbers.order({ e164 });
    await numbers.order({ e164 });
    expect(await search()).not.toContain(e164);

    await numbers.release({ e164 });
    await numbers.release({ e164 });
    expect(await search()).toContain(e164);
  });
}
