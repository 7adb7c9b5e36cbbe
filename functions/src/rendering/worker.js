import { Refusal } from '@faxwren/domain/refusal.js';

const MODULES = {
  inspectSource: () => import('./outbound.js'),
  renderFax: () => import('./outbound.js'),
  normalizeInbound: () => import('./inbound.js'),
  pagePictures: () => import('./pictures.js'),
  stampHeader: () => import('./print/header.js'),
  receiptPdf: () => import('./print/receipt.js'),
};

export default async function runTask({ task, input, port }) {
  const module = await MODULES[task]();
  const report = (done, total) => port.postMessage({ done, total });
  report(0);
  try {
    return { result: await module[task](input, report) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // An error loses its class and fields on the way between threads.
    const { code, message, status, details } = error;
    return { refused: { code, message, options: { status, ...details } } };
  }
}
