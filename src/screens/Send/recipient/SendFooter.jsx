import { quote } from '@faxwren/domain/pricing.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Icon, Notice, Text } from '../../../components';
import { selectDraft } from '../../../features/Draft';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAccountQuery } from '../../../services/Account/accountApi';
import { formatMoney, joinDetails } from '../../../utils/format';

function SendNotice({ problem }) {
  const { t } = useTranslation('send');
  const isOnline = useIsOnline();
  const { isUnconfirmed } = useSelector(selectDraft);
  if (!isOnline) return <Notice tone="warning" icon="cloud-offline" title={t('submit.offline')} />;
  if (isUnconfirmed) {
    return (
      <Notice
        tone="warning"
        title={t('submit.unconfirmedTitle')}
        message={t('submit.unconfirmed')}
      />
    );
  }
  return problem ? <Notice tone="danger" message={problem.message} /> : null;
}

export function SendFooter({ pageCount, isReady, isSending, problem, onSend }) {
  const { t } = useTranslation('send');
  const isOnline = useIsOnline();
  const { data: account } = useAccountQuery();
  const price = account && quote(account, pageCount);
  const priceText = price && (price.cents > 0 ? formatMoney(price.cents) : t('cost.included'));

  return (
    <>
      {!isSending && <SendNotice problem={problem} />}
      <Button
        icon="paper-plane"
        label={joinDetails(t('submit.send', { count: pageCount }), priceText)}
        busy={isSending}
        disabled={!isSending && !(isOnline && isReady && price)}
        onPress={() => onSend(price)}
      />
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="shield-checkmark-outline" size={15} tone="muted" />
        <Text variant="caption" tone="muted" className="shrink">
          {t('submit.promise')}
        </Text>
      </View>
    </>
  );
}
