import { linesAsText } from '@faxwren/domain/integrations/content.js';
import { cutText } from '@faxwren/domain/integrations/inertText.js';
import { z } from 'zod';
import { ToolError } from '../toolError.js';

const MAX_PAGES = 200;
const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Vendors give ids as numbers or strings. We keep strings. */
export const vendorId = z.union([z.string().min(1), z.number()]).transform(String);

/** Follows `fetchPage(cursor) -> {items, next}` to the last page. */
export async function allPages(fetchPage) {
  const all = [];
  let cursor;
  for (let page = 0; page < MAX_PAGES; page += 1) {
    const { items, next } = await fetchPage(cursor);
    all.push(...items);
    if (!next) return all;
    cursor = next;
  }
  throw new ToolError('too_large');
}

/** A template tag that keeps each value inside its own path segment. */
export const path = (parts, ...values) => String.raw(parts, ...values.map(encodeURIComponent));

export const escapeHtml = (text) => text.replace(/[&<>"]/g, (mark) => ENTITIES[mark]);

export const linesAsHtml = (lines, limit) =>
  escapeHtml(cutText(linesAsText(lines), limit)).replaceAll('\n', '<br>');

/** The body of a note or task. The link and the marker always survive the cut. */
export function plainBody({ lines, link, marker }, limit) {
  const footer = `\n\nOpen in Faxwren: ${link}\nFaxwren ID: ${marker}`;
  return cutText(linesAsText(lines), limit - footer.length) + footer;
}

export const nationalDigits = (number) =>
  (number ?? '').replace(/\D/g, '').replace(/^1(?=\d{10}$)/, '');

export const pdfPart = ({ bytes, name }) => new File([bytes], name, { type: 'application/pdf' });
