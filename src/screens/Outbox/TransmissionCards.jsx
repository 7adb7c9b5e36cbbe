import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { isInFlight } from '@faxwren/domain/faxState.js';
import { useTranslation } from 'react-i18next';
import { Card, FaxIdRow, OutcomeCard, Text, ValueRow } from '../../components';
import { formatCost, formatDate, formatMoney, formatZonedDateTime } from '../../utils/format';
import { STATUS_LOOKS } from './statusLooks';

export function StatusCard({ fax }) {
  const { t } = useTranslation('outbox');
  return (
    <OutcomeCard {...STATUS_LOOKS[fax.status]} title={t(`status.${fax.status}`)}>
      {fax.remoteName ? (
        <Text variant="label" className="w-full text-center">
          {fax.remoteName}
        </Text>
      ) : null}
      <Text variant="small" tone="muted" selectable>
        {formatFaxNumber(fax.remoteNumber)}
      </Text>
    </OutcomeCard>
  );
}

export function FactsCard({ fax }) {
  const { t } = useTranslation('outbox');
  const cost = fax.status === 'failed' ? formatMoney(0) : formatCost(fax.transmissions.at(-1));
  return (
    <Card className="py-3">
      <ValueRow
        label={t(`facts.time.${fax.status}`)}
        value={formatZonedDateTime(fax.completedAt ?? fax.createdAt)}
      />
      <ValueRow label={t('facts.from')} value={formatFaxNumber(fax.localNumber)} />
      {fax.source !== 'app' && (
        <ValueRow label={t('facts.source')} value={t(`facts.sources.${fax.source}`)} />
      )}
      {fax.coverSheet?.subject ? (
        <ValueRow label={t('facts.subject')} value={fax.coverSheet.subject} />
      ) : null}
      <ValueRow
        label={t('facts.pages')}
        value={fax.coverSheet ? t('facts.withCover', { pages: fax.pageCount }) : fax.pageCount}
      />
      <ValueRow label={isInFlight(fax) ? t('facts.held') : t('facts.charged')} value={cost} />
      <ValueRow label={t('keptUntil')} value={formatDate(fax.purgeAt)} />
      <FaxIdRow id={fax.id} />
    </Card>
  );
}
