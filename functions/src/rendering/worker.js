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
    const refused = { code, message, options: { status, ...details } };
    if (code !== 'too_complex') return { refused };
    // WebAssembly never gives memory back, so this thread asks to be ended.
    return new Promise(() => port.postMessage({ refused }));
  }
}
