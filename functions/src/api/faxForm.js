import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import busboy from 'busboy';
import { MAX_FAX_BYTES, MAX_FAX_PAGES } from '@faxwren/domain/limits.js';
import { Refusal, refusal } from '@faxwren/domain/refusal.js';

const ROOM_FOR_PART_HEADERS = 256 * 1024;
const LIMITS = { files: MAX_FAX_PAGES + 1, fields: 2, fieldSize: 1024 };

const badForm = (message) => new Refusal('invalid_request', message);

async function readParts(headers, body) {
  const parts = [];
  try {
    const parser = busboy({ headers, limits: LIMITS, defParamCharset: 'utf8' })
      .on('field', (name, text) => parts.push({ name, text }))
      .on('file', (name, stream, { filename }) => {
        // A broken file also fails the parser, which reports it.
        parts.push(
          buffer(stream).then(
            (bytes) => ({ name, filename, bytes }),
            () => null,
          ),
        );
      });
    await once(parser.end(body), 'close');
  } catch {
    throw badForm('Send multipart/form-data with "to" and one or more "file" parts.');
  }
  return Promise.all(parts);
}

/** Reads the body of `POST /faxes`. A part that we would ignore is refused, so none is lost. */
export async function readFaxForm(headers, body) {
  if (body.length > MAX_FAX_BYTES + ROOM_FOR_PART_HEADERS) throw refusal('too_large');
  const parts = await readParts(headers, body);
  const numbers = parts.filter((part) => part.name === 'to' && !part.bytes);
  const files = parts.filter((part) => part.name === 'file' && part.bytes);

  if (numbers.length + files.length < parts.length) {
    throw badForm('The only parts are "to", as text, and "file", as a file upload.');
  }
  if (numbers.length !== 1) throw badForm('Give exactly one "to" part with the fax number.');
  if (files.length === 0) throw badForm('Add a "file" part with a PDF or an image.');
  if (files.length > MAX_FAX_PAGES) throw refusal('too_many_pages');
  return { to: numbers[0].text, files };
}
