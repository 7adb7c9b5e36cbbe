import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { Button, Card, FormProblem, InnerFrame, Notice, toast } from '../../components';
import { selectUser } from '../../features/Session/sessionSlice';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useChangePasswordMutation } from '../../services/Auth/authApi';
import { useChangeVaultPasswordMutation } from '../../services/Security/securityApi';
import { NewPasswordFields, PasswordField } from '../Auth/Fields';
import { currentPasswordSchema, newPasswordForm } from '../Auth/schemas';

const FIELDS = { password: currentPasswordSchema, repeat: z.string() };

/** `texts` is the group of translations for the password in question. */
function ChangeForm({ texts, autoComplete, mutation, onDone }) {
  const { t } = useTranslation('security');
  const { email } = useSelector(selectUser);
  const form = useMutationForm({ schema: newPasswordForm(FIELDS, email), mutation, onDone });
  return (
    <InnerFrame
      title={t(`${texts}.change`)}
      footer={
        <>
          <FormProblem error={form.error} />
          <Button label={t('password.submit')} busy={form.isBusy} onPress={form.submit} />
        </>
      }
    >
      <Card>
        <PasswordField
          form={form}
          label={t(`${texts}.current`)}
          autoComplete={autoComplete}
          next="newPassword"
        />
      </Card>
      <Card className="gap-3">
        <NewPasswordFields
          form={form}
          email={email}
          label={t(`${texts}.new`)}
          repeatLabel={t('vault.repeat')}
        />
      </Card>
      <Notice message={t(`${texts}.consequence`)} />
    </InnerFrame>
  );
}

export function ChangePassword() {
  return (
    <ChangeForm
      texts="password"
      autoComplete="current-password"
      mutation={useChangePasswordMutation()}
    />
  );
}

export function ChangeVaultPassword({ navigation }) {
  const { t } = useTranslation('security');
  const onDone = () => {
    toast.success(t('vault.changed'));
    navigation.goBack();
  };
  return (
    <ChangeForm
      texts="vault"
      autoComplete="off"
      mutation={useChangeVaultPasswordMutation()}
      onDone={onDone}
    />
  );
}
