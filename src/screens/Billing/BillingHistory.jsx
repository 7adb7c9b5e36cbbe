import { useTranslation } from 'react-i18next';
import { EmptyState, InnerFrame, PagedList } from '../../components';
import { usePagedList } from '../../hooks/usePagedList';
import { useLedgerQuery } from '../../services/Billing/billingApi';
import { LedgerRow } from './LedgerRow';

export function BillingHistory({ navigation }) {
  const { t } = useTranslation('billing');
  const list = usePagedList(useLedgerQuery);
  return (
    <InnerFrame title={t('ledger.title')} scroll={false}>
      <PagedList
        list={list}
        renderRow={(row) => <LedgerRow row={row} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('ledger.emptyTitle')}
            message={t('ledger.emptyMessage')}
            action={{ label: t('credits.title'), onPress: () => navigation.navigate('BuyCredits') }}
          />
        }
      />
    </InnerFrame>
  );
}
