import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { brokenColumn, columnFits, ROW_FIELDS, suggestColumns } from './columns.js';
import { pushContent } from './content.js';
import { cutText, inertText } from './inertText.js';
import { OPT_INS, ruleSchema } from './rules.js';

const holds = (...property) => fc.assert(fc.property(...property), { seed: 6, numRuns: 200 });

describe('text from a fax', () => {
  test.each([
    'Dr. Nguyễn, M.D.',
    'Invoice 20418 for $1,284.50, due Feb 1.',
    'A1C < 7.0 and LDL <100; BP 120/80',
    'Smith & Sons (Suite #4), 9:30 a.m.',
    '312.555.0188',
  ])('leaves "%s" as it is', (text) => {
    expect(inertText(text)).toBe(text);
  });

  test.each([
    ['https://pay.example/x', 'https[:]//pay[.]example/x'],
    ['pay\u200b.exam\u00adple', 'pay[.]example'],
    ['bill@PAY.COM', 'bill@PAY[.]COM'],
    ['203.0.113.9/pay', '203.0.113[.]9/pay'],
    ['<@U123> <!here>', '‹@U123> ‹!here>'],
    ['one\r\nLink:\u0000\u202e two', 'one Link: two'],
  ])('disarms %j', (text, inert) => {
    expect(inertText(text)).toBe(inert);
  });

  test('is cut within the limit, and only between characters', () => {
    const character = fc.constantFrom('a', ' ', 'e\u0301', '漢', '𠮷', '🇺🇸', '👍🏽', '👩‍👩‍👧', '❤️');
    holds(
      fc.array(character, { maxLength: 30 }),
      fc.integer({ min: 1, max: 40 }),
      (characters, limit) => {
        const text = characters.join('');
        const cut = cutText(text, limit);
        const prefixes = characters.map((_, count) => `${characters.slice(0, count).join('')}…`);
        expect(cut).toBe(
          text.length <= limit ? text : prefixes.findLast(({ length }) => length <= limit),
        );
      },
    );
  });
});

test('a push holds a detail exactly when its opt-in is on', () => {
  const details = {
    sender: ['Lakeside', '555-0188'],
    summary: ['Echo', 'Medical record'],
    fields: ['Okafor'],
  };
  holds(fc.subarray(OPT_INS), (include) => {
    const content = pushContent({
      event: 'received',
      fax: { id: 'f1', pageCount: 1, remoteNumber: '+13125550188', summary: 'Echo' },
      triage: {
        senderName: 'Lakeside',
        category: 'medical_record',
        summary: 'Echo',
        fields: [{ label: 'Patient', value: 'Okafor' }],
      },
      include,
      at: new Date('2027-01-07T14:41:00Z'),
      timeZone: 'America/New_York',
      appUrl: 'https://fax.example',
      marker: 'fw1',
    });
    expect(content).toMatchObject({
      headline: 'Fax received, 1 page',
      link: 'https://fax.example/inbox/f1',
    });
    expect(content.values.time).toMatch(/^Jan 7, 2027, 9:41\sAM EST$/);
    for (const [optIn, texts] of Object.entries(details)) {
      texts.forEach((text) =>
        expect(JSON.stringify(content).includes(text)).toBe(include.includes(optIn)),
      );
    }
  });
});

describe('columns', () => {
  test('suggestions fit, and use no column twice', () => {
    const column = fc.record({
      label: fc.constantFrom(
        'Name',
        'Fax',
        'Pages',
        'Date',
        'Link',
        'File link',
        'Summary',
        'Faxwren ID',
        'Document type',
      ),
      type: fc.constantFrom('text', 'number', 'date', 'url', 'file', 'other', 'any'),
    });
    holds(fc.array(column), (drawn) => {
      const columns = drawn.map((each, id) => ({ ...each, id }));
      const mapping = Object.entries(suggestColumns(Object.keys(ROW_FIELDS), columns));
      expect(mapping.every(([field, { id }]) => columnFits(field, columns[id]))).toBe(true);
      expect(new Set(mapping.map(([, { id }]) => id)).size).toBe(mapping.length);
    });
  });

  test('a renamed column still serves, and a retyped one does not', () => {
    const mapping = { summary: { id: 'c1', label: 'Summary' } };
    expect(brokenColumn(mapping, [{ id: 'c1', label: 'Gist', type: 'text' }])).toBeNull();
    expect(brokenColumn(mapping, [{ id: 'c1', label: 'Summary', type: 'number' }])).toBe(
      mapping.summary,
    );
  });
});

describe('a rule', () => {
  const choice = { id: 'x', label: 'X' };
  const rule = {
    connectionId: 'c1',
    tool: 'airtable',
    events: ['received'],
    record: 'row',
    destination: { base: choice, table: choice },
    columns: { marker: choice },
  };

  test('shares nothing unless told to', () => {
    expect(ruleSchema.parse(rule).include).toEqual([]);
  });

  test.each([
    [{ events: [] }, 'events'],
    [{ record: 'note' }, 'record'],
    [{ destination: { base: choice } }, 'destination.table'],
    [{ columns: {} }, 'columns.marker'],
    [{ columns: { marker: choice, link: choice } }, 'columns'],
    [{ columns: { marker: choice, summary: { id: 'y', label: 'Y' } } }, 'columns'],
    [{ include: ['pdf'] }, 'columns.pdf'],
    [{ tool: 'teams', record: 'message', include: ['pdf'] }, 'include'],
  ])('with %j is refused at %s', (change, path) => {
    const { error } = ruleSchema.safeParse({ ...rule, ...change });
    expect(error.issues.map((issue) => issue.path.join('.'))).toEqual([path]);
  });
});
