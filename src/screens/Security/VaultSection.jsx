import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Card, Chip, Hero, SettingRow, Text, toast } from '../../components';
import { selectIsVaultOn } from '../../features/Session/sessionSlice';
import {
  useRemoveVaultPasswordMutation,
  useRenewRecoveryCodesMutation,
  useVaultQuery,
} from '../../services/Security/securityApi';
import { RecoveryCodesDialog } from './RecoveryCodesDialog';
import { VaultPasswordDialog } from './VaultPasswordDialog';

const FEW_CODES = 2;

function VaultActions() {
  const { t } = useTranslation('security');
  const navigation = useNavigation();
  const count = useVaultQuery(undefined, { refetchOnMountOrArgChange: true }).data
    ?.recoveryCodesLeft;
  const [asking, setAsking] = useState(null);
  const [codes, setCodes] = useState(null);
  const close = () => setAsking(null);

  return (
    <>
      <Card divided>
        <SettingRow
          icon="lock-closed-outline"
          title={t('vault.change')}
          onPress={() => navigation.navigate('ChangeVaultPassword')}
        />
        <SettingRow
          icon="key-outline"
          tone={count <= FEW_CODES ? 'warning' : 'success'}
          title={t('codes.name')}
          subtitle={count === undefined ? t('codes.hint') : t('codes.left', { count })}
          onPress={() => setAsking('renew')}
        />
        <SettingRow
          icon="lock-open-outline"
          tone="neutral"
          title={t('vault.remove')}
          onPress={() => setAsking('remove')}
        />
      </Card>
      {asking === 'renew' && (
        <VaultPasswordDialog
          title={t('codes.renewTitle')}
          message={t('codes.renewMessage')}
          submitLabel={t('codes.renewConfirm')}
          useMutation={useRenewRecoveryCodesMutation}
          onDone={({ recoveryCodes }) => {
            close();
            setCodes(recoveryCodes);
          }}
          onClose={close}
        />
      )}
      {asking === 'remove' && (
        <VaultPasswordDialog
          destructive
          title={t('vault.removeTitle')}
          message={t('vault.removeMessage')}
          submitLabel={t('vault.removeConfirm')}
          useMutation={useRemoveVaultPasswordMutation}
          onDone={() => toast.success(t('vault.removed'))}
          onClose={close}
        />
      )}
      {codes && <RecoveryCodesDialog codes={codes} onDone={() => setCodes(null)} />}
    </>
  );
}

export function VaultSection() {
  const { t } = useTranslation('security');
  const navigation = useNavigation();
  const isOn = useSelector(selectIsVaultOn);
  return (
    <>
      <Hero className="items-start gap-1">
        <Chip
          tone="chrome"
          icon={isOn ? 'shield-checkmark' : 'shield-outline'}
          label={isOn ? t('on') : t('off')}
          className="mb-1"
        />
        <Text variant="title" level={2} tone="onBrand">
          {t('vault.name')}
        </Text>
        <Text variant="small" tone="onBrand">
          {isOn ? t('vault.active') : t('vault.pitch')}
        </Text>
        {!isOn && (
          <Button
            variant="dark"
            size="small"
            label={t('vault.setUp')}
            className="mt-2"
            onPress={() => navigation.navigate('VaultSetup')}
          />
        )}
      </Hero>
      {isOn && <VaultActions />}
    </>
  );
}
