import { zipSync } from 'fflate';
import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { Refusal } from '@faxwren/domain/refusal.js';
import { toCsv } from '../core/csv.js';
import { batchesOf } from '../core/db.js';
import { cursorOf, newestFirst } from '../core/paging.js';
import { ownedBy } from '../core/refs.js';
import { fileSize } from '../encryption/files.js';
import { faxPdf } from '../faxes/access.js';

// A part fits in a function's 32 MB answer, and is ready well inside the app's time limit.
const PART_BYTES = 20 * 1024 * 1024;
const PART_FAXES = 200;
const READ_AT_ONCE = 20;

const INDEX_COLUMNS = [
  'file',
  'direction',
  'status',
  'number',
  'name',
  'pageCount',
  'createdAt',
  'completedAt',
  'id',
];

const faxesOf = (ctx, caller) => newestFirst(ownedBy(ctx, 'faxes', caller.uid), 'createdAt');

/** Splits the archive into parts, each named by its first and last fax. */
export async function planFaxExport(ctx, caller) {
  const parts = [];
  for await (const docs of batchesOf(faxesOf(ctx, caller))) {
    const sizes = await Promise.all(docs.map((doc) => fileSize(ctx, doc.id)));
    docs.forEach((doc, index) => {
      const fax = doc.data();
      const place = cursorOf(fax, 'createdAt');
      const open = parts.at(-1);
      if (!open || open.faxCount === PART_FAXES || open.byteCount + sizes[index] > PART_BYTES) {
        parts.push({ first: place, newestAt: fax.createdAt, faxCount: 0, byteCount: 0 });
      }
      const part = Object.assign(parts.at(-1), { last: place, oldestAt: fax.createdAt });
      part.faxCount += 1;
      part.byteCount += sizes[index];
    });
  }
  return { parts };
}

// One unreadable or just deleted fax must not keep the others from their owner.
const NO_FILE = ['file_damaged', 'no_readable_pages', 'not_found'];

async function exportFax(ctx, caller, fax) {
  const pdf = await faxPdf(ctx, caller, fax.id, 'fax.exported').catch((error) => {
    if (!NO_FILE.includes(error.code)) throw error;
  });
  const folder = fax.direction === 'in' ? 'received' : 'sent';
  const file = pdf
    ? `${folder}/${fax.createdAt.toISOString().slice(0, 10)}-${fax.id}.pdf`
    : 'no readable pages';
  const number = fax.remoteNumber && formatFaxNumber(fax.remoteNumber);
  return { ...fax, pdf, file, number, name: fax.remoteName ?? fax.senderName };
}

/** A zip of one part's PDFs, with their index. */
export async function exportPart(ctx, caller, { first, last }) {
  const exported = [];
  for await (const docs of batchesOf(
    faxesOf(ctx, caller)
      .startAt(...first)
      .endAt(...last),
    READ_AT_ONCE,
  )) {
    exported.push(...(await Promise.all(docs.map((doc) => exportFax(ctx, caller, doc.data())))));
    if (exported.length > 2 * PART_FAXES)
      throw new Refusal('invalid_request', 'Start the export again.');
  }
  const files = Object.fromEntries(
    exported.filter(({ pdf }) => pdf).map(({ file, pdf }) => [file, pdf]),
  );
  // Fax pages are compressed already.
  const zip = zipSync(
    { 'index.csv': Buffer.from(toCsv(exported, INDEX_COLUMNS)), ...files },
    { level: 0 },
  );
  return { file: Buffer.from(zip), contentType: 'application/zip' };
}
