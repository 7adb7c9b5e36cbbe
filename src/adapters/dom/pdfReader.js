import { drawPage, loadPdf } from './pdfPages';

function isBlank(canvas) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return data.every((value) => value === 255);
}

async function hasXfa(pdf) {
  const [{ info }, bytes] = await Promise.all([pdf.getMetadata(), pdf.getData()]);
  // pdf.js doesn't report the flag that marks a form as dynamic.
  return info.IsXFAPresent || new TextDecoder('latin1').decode(bytes).includes('/NeedsRendering');
}

/** Counts and draws the pages of draft PDFs. It keeps the last one open: make one call at a time. */
export function createPdfReader({ readFile, worker }) {
  let current = null;

  async function open(path) {
    if (current?.path !== path) {
      const bytes = await readFile(path);
      current?.task.destroy();
      current = { path, task: loadPdf(bytes, worker) };
    }
    return current.task.promise;
  }

  return {
    async inspect(path) {
      try {
        const pdf = await open(path);
        return { pageCount: pdf.numPages, hasXfa: await hasXfa(pdf) };
      } catch (error) {
        if (error.name === 'PasswordException') return { needsPassword: true };
        throw error;
      }
    },

    /** Null for a page that comes out blank, as one does whose font or image pdf.js lacks. */
    async picture(path, { pageIndex, width }) {
      const pdf = await open(path);
      const canvas = await drawPage(await pdf.getPage(pageIndex + 1), { width });
      return isBlank(canvas) ? null : canvas.toDataURL('image/jpeg', 0.85);
    },
  };
}
