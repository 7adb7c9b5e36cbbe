import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { isPaidPlan } from '@faxwren/domain/pricing.js';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, FigureHero, InnerFrame, QueryState, SettingRow } from '../../components';
import { useAccountQuery } from '../../services/Account/accountApi';
import { useHeldNumbersQuery } from '../../services/Billing/billingApi';
import { NumberReleaseNotice } from './NumberReleaseNotice';
import { NumberSearch } from './NumberSearch';

function OwnNumber({ account, onKeep }) {
  const { t } = useTranslation('billing');
  return (
    <>
      <FigureHero
        label={t('number.yours')}
        figure={formatFaxNumber(account.number)}
        copyLabel={t('number.copy')}
      />
      <NumberReleaseNotice account={account} onKeep={onKeep} />
      <Card divided>
        <SettingRow
          icon="file-tray-outline"
          title={t('number.receives')}
          subtitle={t('number.receivesHow')}
        />
        <SettingRow
          icon="paper-plane-outline"
          title={t('number.sends')}
          subtitle={t('number.sendsHow')}
        />
      </Card>
    </>
  );
}

export function NumberOrder({ navigation }) {
  const { t } = useTranslation('billing');
  const accountQuery = useAccountQuery();
  const ordered = useHeldNumbersQuery().data?.find(({ status }) => status !== 'released');
  const { data: account } = accountQuery;
  const openPlans = () => navigation.navigate('Plans', undefined, { pop: true });

  if (account && isPaidPlan(account.plan) && !account.number && !ordered) return <NumberSearch />;

  const withoutNumber = ordered
    ? {
        icon: 'hourglass-outline',
        title: t('number.orderingTitle', { number: formatFaxNumber(ordered.e164) }),
        message: t('number.orderingMessage'),
      }
    : {
        icon: 'call-outline',
        title: t('number.needsPlanTitle'),
        message: t('number.needsPlanMessage'),
        action: { label: t('number.seePlans'), onPress: openPlans },
      };

  return (
    <InnerFrame title={t('number.title')}>
      <QueryState query={accountQuery}>
        {() =>
          account.number ? (
            <OwnNumber account={account} onKeep={openPlans} />
          ) : (
            <EmptyState {...withoutNumber} />
          )
        }
      </QueryState>
    </InnerFrame>
  );
}
