import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { AuthFrame, Button, FormField, FormProblem, TextButton, toast } from '../../components';
import { selectUser } from '../../features/Session/sessionSlice';
import { useMutationForm } from '../../hooks/useMutationForm';
import {
  useRecoverVaultMutation,
  useUnlockVaultMutation,
} from '../../services/Security/securityApi';
import { NewPasswordFields, PasswordField } from '../Auth/Fields';
import { newPasswordForm, passwordForm } from '../Auth/schemas';
import { SignOutLink } from './SignOutLink';

const RECOVERY_FIELDS = {
  code: z.string().trim().min(1, 'security:recover.missing'),
  repeat: z.string(),
};

function Unlock({ onRecover }) {
  const { t } = useTranslation('security');
  const form = useMutationForm({ schema: passwordForm, mutation: useUnlockVaultMutation() });
  return (
    <AuthFrame title={t('gate.title')} message={t('gate.message')} footer={<SignOutLink />}>
      <PasswordField form={form} label={t('vault.name')} autoComplete="off" autoFocus />
      <TextButton label={t('recover.title')} className="-my-2 self-end" onPress={onRecover} />
      <FormProblem error={form.error} />
      <Button
        label={t('gate.submit')}
        icon="lock-open-outline"
        busy={form.isBusy}
        onPress={form.submit}
      />
    </AuthFrame>
  );
}

function Recover({ onBack }) {
  const { t } = useTranslation('security');
  const { email } = useSelector(selectUser);
  const form = useMutationForm({
    schema: newPasswordForm(RECOVERY_FIELDS, email),
    mutation: useRecoverVaultMutation(),
    onDone: ({ recoveryCodesLeft }) =>
      toast.success(t('recover.done', { count: recoveryCodesLeft })),
  });
  return (
    <AuthFrame title={t('recover.title')} message={t('recover.message')} footer={<SignOutLink />}>
      <FormField
        {...form.fieldProps('newPassword')}
        name="code"
        label={t('recover.code')}
        placeholder={t('recover.example')}
        maxLength={40}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
      />
      <NewPasswordFields
        form={form}
        email={email}
        label={t('vault.new')}
        repeatLabel={t('vault.repeat')}
      />
      <FormProblem error={form.error} />
      <Button
        label={t('recover.submit')}
        className="mt-1"
        busy={form.isBusy}
        onPress={form.submit}
      />
      <TextButton label={t('recover.back')} className="-my-2" onPress={onBack} />
    </AuthFrame>
  );
}

/** Stands in for the whole app until the session gate says that this sign-in is unlocked. */
export function VaultGate() {
  const [isRecovering, setRecovering] = useState(false);
  return isRecovering ? (
    <Recover onBack={() => setRecovering(false)} />
  ) : (
    <Unlock onRecover={() => setRecovering(true)} />
  );
}
