import { compileLabel, labelledValues } from './labels.js';
import { oneLine } from './text.js';
import * as values from './values.js';

/** How a value is read. A wordy one could be any text, so its label must be plain to see. */
export const KINDS = {
  date: { read: values.date, fillsColumns: true },
  moment: { read: values.moment },
  period: { read: values.period },
  // Totals come last, below the lines that they add up.
  money: { read: values.money, fillsColumns: true, takesLast: true },
  count: { read: values.count },
  identifier: { read: values.identifier },
  address: { read: values.address },
  person: { read: values.person, isWordy: true },
  patient: { read: values.patient, isWordy: true },
  name: { read: values.name, isWordy: true },
  words: { read: values.words, isWordy: true, wraps: true },
};

const MIN_FIGURE_CONFIDENCE = 50;

const hasDoubtfulFigure = (page, value) =>
  page.phrases
    .filter((phrase) => phrase.text.includes(value))
    .slice(0, 1)
    .flatMap((phrase) => phrase.words)
    .some(
      ({ text, confidence }) =>
        confidence < MIN_FIGURE_CONFIDENCE && /\d/.test(text) && value.includes(text),
    );

/**
 * A key field. `clues` are the ways to find it, surest first: a string is a label's wording, a
 * pattern finds it in running text as its first group, and a function is given the page.
 */
export function field(label, kind, ...clues) {
  const finders = clues.flat().map((clue) => {
    if (typeof clue === 'function') return clue;
    if (clue instanceof RegExp) return (page) => inRunningText(page, clue, kind);
    const pattern = compileLabel(clue);
    return (page) => labelledValues(page, pattern, kind).at(kind.takesLast ? -1 : 0);
  });

  function find(pages) {
    for (const finder of finders) {
      for (const page of pages) {
        const value = finder(page);
        // A weaker clue would only find some other figure, so the field is left out.
        if (value) return hasDoubtfulFigure(page, value) ? undefined : value;
      }
    }
    return undefined;
  }
  return { label, find };
}

function inRunningText(page, pattern, kind) {
  // Free text ends with its paragraph, or it would run on into the form's other boxes.
  const passages = kind.wraps ? page.text.split('\n\n') : [page.text];
  const text = pattern.multiline ? page.text : passages.map(oneLine).join('\n');
  const found = text.match(pattern)?.[1];
  return found && kind.read(oneLine(found));
}

const patternWith =
  (flags) =>
  (...template) =>
    new RegExp(String.raw(...template), flags);

/** Matches across line ends, in any case. */
export const prose = patternWith('i');
/** Matches across line ends, where capitals matter. */
export const casedProse = patternWith('u');
/** Sees the line ends, and capitals matter. */
export const lines = patternWith('mu');

export const NUMBER = String.raw`(?: ?(?:number|num|nbr|no|i\.?d\.?(?: number| no)?|#))`;
