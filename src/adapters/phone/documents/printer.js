import { printToFileAsync } from 'expo-print';
import { takeFile } from './files';

const LETTER_POINTS = { width: 612, height: 792 };

// iOS and Android disagree on the size of a pixel, so the page scales to the paper. It stops just
// short of the edge, where rounding would start a second sheet.
const PAGE_STYLE = `
  @page { margin: 0 }
  body { margin: 0 }
  svg { display: block; width: 98%; height: auto; margin: 0 auto }`;

export const printer = {
  async print(svg) {
    const html = `<!DOCTYPE html><meta charset="utf-8"><style>${PAGE_STYLE}</style>${svg}`;
    // Without `textZoom`, Android would print with the user's large-text setting.
    const { uri } = await printToFileAsync({ html, ...LETTER_POINTS, textZoom: 100 });
    return { bytes: await takeFile(uri), format: 'pdf' };
  },
};
