import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { refusal } from '@faxwren/domain/refusal.js';
import { MAX_PDF_MEMORY_BYTES, tooComplex } from '../limits.js';
import { offerFallbackFonts } from './pdfFonts.js';

const { resolve } = createRequire(import.meta.url);

class OutOfMemory extends WebAssembly.RuntimeError {}

/** It throws, because PDFium would take a plain "no" as a reason to leave an image out. */
function withMemoryCap({ env, ...imports }) {
  const resize = (bytes) => {
    if (bytes >>> 0 > MAX_PDF_MEMORY_BYTES) throw new OutOfMemory();
    return env.emscripten_resize_heap(bytes);
  };
  return { ...imports, env: { ...env, emscripten_resize_heap: resize } };
}

async function start() {
  const { init } = await import('@embedpdf/pdfium');
  const code = await WebAssembly.compile(await readFile(resolve('@embedpdf/pdfium/pdfium.wasm')));
  const api = await init({
    instantiateWasm: (imports, done) =>
      done(new WebAssembly.Instance(code, withMemoryCap(imports))),
  });
  const runtime = api.pdfium;
  const { malloc, free } = runtime.wasmExports;
  const results = malloc(64);
  let scratch = 0;

  const pdfium = Object.assign(api, {
    runtime,
    malloc,
    free,
    /** A view of PDFium's memory, good until the next call into it. */
    view: (pointer, length) => runtime.HEAPU8.subarray(pointer, pointer + length),
    /** A pointer to a copy of `bytes`, for the caller to free. */
    copyIn(bytes) {
      const pointer = malloc(bytes.length);
      pdfium.view(pointer, bytes.length).set(bytes);
      return pointer;
    },
    /** A pointer to `length` bytes, good until they are next asked for. */
    scratch(length) {
      free(scratch);
      return (scratch = malloc(length));
    },
    /** The `count` 32-bit values that `call` writes to the pointers it is given. */
    values(ArrayType, count, call) {
      runtime.HEAPU8.fill(0, results, results + 4 * count);
      call(...Array.from({ length: count }, (_, index) => results + 4 * index));
      return [...new ArrayType(runtime.HEAPU8.buffer, results, count)];
    },
    /** The bytes from a `call(buffer, size)` that gives the size it needs. */
    bytes(call) {
      const length = call(0, 0);
      const pointer = malloc(length);
      call(pointer, length);
      const copy = Buffer.from(pdfium.view(pointer, length));
      free(pointer);
      return copy;
    },
    /** The same, as a string without its closing zero. */
    text: (call, encoding = 'latin1') => pdfium.bytes(call).toString(encoding).slice(0, -1),
  });
  pdfium.PDFiumExt_Init();
  offerFallbackFonts(pdfium);
  return pdfium;
}

let started;

export const loadPdfium = () => (started ??= start());

/** After a crash its memory can't be trusted, so the next document gets a new instance. */
export async function survivingCrash(pdfium, work) {
  if (pdfium.hasCrashed) throw refusal('unreadable_pdf');
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof WebAssembly.RuntimeError)) throw error;
    pdfium.hasCrashed = true;
    started = undefined;
    throw error instanceof OutOfMemory ? tooComplex() : refusal('unreadable_pdf');
  }
}
