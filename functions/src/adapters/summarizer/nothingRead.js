/** The result for a fax on which OCR found no words. */
export const NOTHING_READ = {
  category: 'other',
  summary: 'No printed text could be read. It may be handwritten, a picture or blank.',
  senderName: null,
  fields: [],
};
