import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  Button,
  Card,
  InnerFrame,
  Notice,
  Section,
  SettingRow,
  TextButton,
} from '../../components';
import { usePorts } from '../../context/PortsContext';
import { endSessionBy } from '../../features/Session/sessionThunks';
import { useAccountQuery } from '../../services/Account/accountApi';
import { formatMoney } from '../../utils/format';
import { SignInAgainDialog } from '../Auth/SignInAgain';

function Consequence({ name, icon, values, trailing }) {
  const { t } = useTranslation('compliance');
  return (
    <SettingRow
      icon={icon}
      tone="neutral"
      title={t(`leave.${name}.title`, values)}
      subtitle={t(`leave.${name}.detail`)}
      trailing={trailing}
    />
  );
}

export function DeleteAccount({ navigation }) {
  const { t } = useTranslation('compliance');
  const dispatch = useDispatch();
  const { backend } = usePorts();
  const { number, creditsCents, subscription } = useAccountQuery().data ?? {};
  const [isConfirming, setConfirming] = useState(false);

  async function leave({ proof, revokeApple }) {
    await revokeApple?.();
    const request = () => backend.call('deleteAccount', { proof });
    await dispatch(endSessionBy(request, { chosen: true, reason: 'deleted' }));
  }

  return (
    <InnerFrame
      title={t('leave.title')}
      footer={
        <Button label={t('leave.start')} variant="danger" onPress={() => setConfirming(true)} />
      }
    >
      {subscription?.storeTxId && (
        <Notice
          tone="warning"
          title={t('leave.subscriptionTitle')}
          message={t('leave.subscriptionMessage')}
        />
      )}
      <Section title={t('leave.goes')}>
        <Card divided>
          <Consequence
            name="faxes"
            icon="documents-outline"
            trailing={
              <TextButton
                label={t('leave.exportFirst')}
                onPress={() => navigation.navigate('ExportFaxes')}
              />
            }
          />
          {number && (
            <Consequence
              name="number"
              icon="call-outline"
              values={{ number: formatFaxNumber(number) }}
            />
          )}
          {creditsCents > 0 && (
            <Consequence
              name="credits"
              icon="wallet-outline"
              values={{ amount: formatMoney(creditsCents) }}
            />
          )}
          <Consequence name="access" icon="key-outline" />
        </Card>
      </Section>
      <Section title={t('leave.stays')}>
        <Card divided>
          <Consequence name="records" icon="receipt-outline" />
          <Consequence name="copies" icon="share-outline" />
        </Card>
      </Section>
      {isConfirming && (
        <SignInAgainDialog
          destructive
          title={t('leave.confirmTitle')}
          message={t('leave.confirmMessage')}
          submitLabel={t('leave.confirm')}
          onSignedIn={leave}
          onClose={() => setConfirming(false)}
        />
      )}
    </InnerFrame>
  );
}
