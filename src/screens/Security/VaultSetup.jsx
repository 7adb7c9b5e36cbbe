import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { Button, Card, FormProblem, InnerFrame, SettingRow, toast } from '../../components';
import { selectUser } from '../../features/Session/sessionSlice';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useSetVaultPasswordMutation } from '../../services/Security/securityApi';
import { NewPasswordFields } from '../Auth/Fields';
import { newPasswordForm } from '../Auth/schemas';
import { RecoveryCodesDialog } from './RecoveryCodesDialog';

const POINTS = {
  signIn: 'log-in-outline',
  sensitive: 'hand-left-outline',
  recovery: 'key-outline',
};

export function VaultSetup({ navigation }) {
  const { t } = useTranslation('security');
  const { email } = useSelector(selectUser);
  const [codes, setCodes] = useState(null);
  const form = useMutationForm({
    schema: newPasswordForm({ repeat: z.string() }, email),
    mutation: useSetVaultPasswordMutation(),
    onDone: ({ recoveryCodes }) => setCodes(recoveryCodes),
  });
  // Leaving now would turn the vault on with its recovery codes unseen.
  usePreventRemove(form.isBusy, () => {});

  function finish() {
    setCodes(null);
    toast.success(t('setup.done'));
    navigation.goBack();
  }

  return (
    <InnerFrame
      title={t('vault.name')}
      subtitle={t('vault.pitch')}
      footer={
        <>
          <FormProblem error={form.error} />
          <Button label={t('setup.submit')} busy={form.isBusy} onPress={form.submit} />
        </>
      }
    >
      <Card divided>
        {Object.entries(POINTS).map(([point, icon]) => (
          <SettingRow
            key={point}
            icon={icon}
            title={t(`setup.${point}.title`)}
            subtitle={t(`setup.${point}.detail`)}
          />
        ))}
      </Card>
      <Card className="gap-3">
        <NewPasswordFields
          form={form}
          email={email}
          label={t('vault.new')}
          hint={t('vault.distinct')}
          repeatLabel={t('vault.repeat')}
        />
      </Card>
      {codes && <RecoveryCodesDialog codes={codes} onDone={finish} />}
    </InnerFrame>
  );
}
