import { formatOf, hasPdfEnding, isPlainJpeg } from '@faxwren/domain/fileFormat.js';
import { MAX_FAX_BYTES } from '@faxwren/domain/limits.js';
import { refusal } from '@faxwren/domain/refusal.js';

// A fax is 1,728 dots wide. The rest is room for the desk around a photographed page.
const PHOTO = { maxShortSide: 2000, quality: 0.7 };
// A photo over the fax's limit may still shrink to fit. Anything past this is not even read.
const MAX_PICKED_BYTES = 3 * MAX_FAX_BYTES;

const CROPPABLE = ['png', 'webp'];
// Corners are fractions, so a small copy of a picture gives all that cropping needs: its shape.
const SHAPE_SIDE = 320;

const FOR_THE_SERVER = { drawnBy: 'server', pageCount: null };

/** Writes the draft's own copy of a file. */
export async function keepFile({ files }, { draftId, id }, { bytes, format }) {
  if (bytes.length > MAX_FAX_BYTES) throw refusal('too_large');
  const path = `${draftId}/${id}.${format}`;
  await files.write(path, bytes);
  return { id, path, format, byteCount: bytes.length };
}

/** pdf.js counts ordinary PDFs. The server judges any that it may have misread. */
async function inspectPdf({ pdf }, path, bytes) {
  const found = await pdf.inspect(path).catch(() => null);
  if (found?.needsPassword) throw refusal('unreadable_pdf');
  const isOrdinary = found?.pageCount > 0 && !found.hasXfa && hasPdfEnding(bytes);
  return isOrdinary ? { drawnBy: 'pdf', pageCount: found.pageCount } : FOR_THE_SERVER;
}

export async function takePdf(ports, place, bytes) {
  const file = await keepFile(ports, place, { bytes, format: 'pdf' });
  try {
    return { ...file, kind: 'pdf', ...(await inspectPdf(ports, file.path, bytes)) };
  } catch (error) {
    await ports.files.remove(file.path);
    throw error;
  }
}

async function keepPhoto(ports, place, { bytes, ...size }) {
  const file = await keepFile(ports, place, { bytes, format: 'jpeg' });
  const uri = await ports.files.uriOf(file.path);
  return { ...file, kind: 'photo', drawnBy: 'image', pageCount: 1, size, uri };
}

/** The server draws this picture. If the device can show it too, its `size` lets it be cropped. */
async function keepUntouched(ports, place, { uri, bytes, format }) {
  const file = await keepFile(ports, place, { bytes, format });
  const source = { ...file, kind: 'photo', ...FOR_THE_SERVER };
  const small =
    CROPPABLE.includes(format) && (await ports.images.pixels(uri, SHAPE_SIDE).catch(() => null));
  if (!small) return source;
  const size = { width: small.width, height: small.height };
  return { ...source, size, uri: await ports.files.uriOf(file.path) };
}

export async function takeScan(ports, place, uri) {
  const photo = await keepPhoto(ports, place, await ports.images.toJpeg(uri, PHOTO));
  return { ...photo, kind: 'scan' };
}

/** Makes a source of a picked file. Only camera photos are re-encoded; the rest stay as they are. */
export async function takePicked(ports, place, { uri, size }) {
  if (size > MAX_PICKED_BYTES) throw refusal('too_large');
  const bytes = await ports.files.readTemporary(uri);
  const format = formatOf(bytes);
  if (format === 'pdf') return takePdf(ports, place, bytes);
  if (!format) throw refusal(/\.pdf$/i.test(place.name) ? 'unreadable_pdf' : 'unsupported_file');

  const isCameraPhoto = format === 'heic' || (format === 'jpeg' && isPlainJpeg(bytes));
  const photo = isCameraPhoto && (await ports.images.toJpeg(uri, PHOTO).catch(() => null));
  if (photo) return keepPhoto(ports, place, photo);
  return keepUntouched(ports, place, { uri, bytes, format });
}
