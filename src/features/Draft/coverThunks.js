import { coverSheetSvg } from '@faxwren/domain/coverSheet.js';
import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { Mutex } from 'async-mutex';
import { t } from 'i18next';
import { withTimeout } from '../../utils/errors';
import { formatDate } from '../../utils/format';
import { coverPrinted } from './draftSlice';
import { draftThunk } from './draftThunk';
import { keepFile } from './intake';
import { selectDraft } from './selectors';

/** Everything that the cover says, as one string that tells whether its file is up to date. */
export function coverWording({ cover, pageCount, account, now }) {
  const row = (name, value) => ({ label: t(`send:cover.sheet.${name}`), value: value ?? '' });
  return JSON.stringify({
    title: t('send:cover.sheet.title'),
    rows: [
      row('to', cover.toName),
      row('from', cover.fromName),
      row('fax', account?.number && formatFaxNumber(account.number)),
      row('phone', account?.callbackNumber && formatFaxNumber(account.callbackNumber)),
      row('date', formatDate(now)),
      row('pages', t('send:cover.sheet.pageCount', { count: pageCount })),
      row('subject', cover.subject),
    ],
    message: cover.message,
    footnote: t('send:cover.sheet.footnote'),
  });
}

const printing = new Mutex();

/** Makes the cover's file, which is both pictured in the grid and uploaded. */
export const printCover = draftThunk(
  'printCover',
  (wording, { dispatch, getState, extra: ports, signal }) =>
    printing.runExclusive(async () => {
      const { id: draftId, coverFile: previous } = selectDraft(getState());
      if (signal.aborted || previous?.wording === wording) return;

      const printed = await withTimeout(ports.printer.print(coverSheetSvg(JSON.parse(wording))));
      const file = await keepFile(ports, { draftId, id: ports.newId() }, printed);
      const picture =
        file.format === 'pdf'
          ? { drawnBy: 'pdf' }
          : { drawnBy: 'image', uri: await ports.files.uriOf(file.path) };
      if (selectDraft(getState()).id !== draftId) return ports.files.remove(file.path);

      dispatch(coverPrinted({ ...file, ...picture, kind: 'cover', pageCount: 1, wording }));
      if (previous) await ports.files.remove(previous.path);
    }),
);
