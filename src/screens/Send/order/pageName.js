import { t } from 'i18next';

/** Where a page came from: "Cover sheet", "Scan 1" or "Referral.pdf, page 2". */
export function pageName({ isCover, source, pageIndex }) {
  if (isCover) return t('send:order.coverName');
  if (source.pageCount === 1) return source.name;
  return t('send:order.partName', { name: source.name, number: pageIndex + 1 });
}
