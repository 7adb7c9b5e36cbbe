'use dom';

// A page loaded from the app's own files can't start a worker, so pdf.js runs its parser in place.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { toByteArray } from 'base64-js';
import { useEffect, useRef, useState } from 'react';
import { createPdfReader } from './pdfReader';

// Expo's web view may read any file of the app's. This takes that, and the network, from pdf.js.
const POLICY = "connect-src 'none'; frame-src 'none'; object-src 'none'; img-src data: blob:";

/** pdf.js for phones, in a web view: it answers `request` through `onAnswer`, and shows nothing. */
export default function PdfEngine({ request, readBase64, onAnswer }) {
  const [reader] = useState(() =>
    createPdfReader({ readFile: async (path) => toByteArray(await readBase64(path)) }),
  );
  // Props arrive as fresh JSON on every render, so a request is told apart by its id.
  const startedId = useRef(null);

  useEffect(() => {
    if (!request || request.id === startedId.current) return;
    const { id, method, args } = request;
    startedId.current = id;
    reader[method](...args).then(
      (result) => onAnswer({ id, result }),
      (error) => onAnswer({ id, failure: error.name }),
    );
  }, [request, reader, onAnswer]);

  return <meta httpEquiv="Content-Security-Policy" content={POLICY} />;
}
