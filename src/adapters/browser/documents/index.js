import { pickers } from '../../pickers';
import { watchDrops } from './drops';
import { createFiles } from './files';
import { images } from './images';
import { createPdf } from './pdf';
import { PdfViewer } from './PdfViewer';
import { printer } from './printer';

// The page runs pdf.js itself, so it needs no web view to host it.
const PdfHost = () => null;

export function createDocumentPorts() {
  const files = createFiles();
  return { files, pickers, watchDrops, images, printer, pdf: createPdf(files), PdfHost, PdfViewer };
}
