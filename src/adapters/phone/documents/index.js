import { pickers } from '../../pickers';
import { files } from './files';
import { images } from './images';
import { createPdf } from './pdf';
import { PdfViewer } from './PdfViewer';
import { printer } from './printer';
import { clearViewedFiles } from './viewedFiles';

export function createDocumentPorts() {
  clearViewedFiles();
  return { files, pickers, watchDrops: null, images, printer, ...createPdf(), PdfViewer };
}
