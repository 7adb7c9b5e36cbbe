import { useTranslation } from 'react-i18next';
import { Card, FaxIdRow, Notice, ValueRow } from '../../components';
import { formatDate, formatZonedDateTime } from '../../utils/format';
import { FaxCard } from './FaxCard';
import { FaxPages } from './FaxPages';

function flawOf({ pageCount, partial, damaged }) {
  if (pageCount === 0) return 'unreadable';
  if (partial) return 'partial';
  return damaged ? 'damaged' : null;
}

export function FaxContent({ fax }) {
  const { t } = useTranslation('inbox');
  const flaw = flawOf(fax);
  return (
    <>
      {flaw && (
        <Notice tone="warning" title={t(`fax.${flaw}.title`)} message={t(`fax.${flaw}.message`)} />
      )}
      <FaxCard fax={fax} />
      {fax.pageCount > 0 && <FaxPages fax={fax} />}
      <Card className="py-3">
        <ValueRow label={t('fax.receivedAt')} value={formatZonedDateTime(fax.createdAt)} />
        <ValueRow label={t('keptUntil')} value={formatDate(fax.purgeAt)} />
        <FaxIdRow id={fax.id} />
      </Card>
    </>
  );
}
