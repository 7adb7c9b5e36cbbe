import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { PasswordField } from '../Auth/Fields';
import { Problem } from '../Auth/Problem';
import { passwordForm } from '../Auth/schemas';
import { useSecretForm } from '../Auth/useSecretForm';

/** Asks for the vault password, and gives it to the mutation that `useMutation` makes. */
export function VaultPasswordDialog({
  useMutation,
  submitLabel,
  destructive = false,
  onDone,
  onClose,
  ...dialog
}) {
  const { t } = useTranslation('security');
  const form = useSecretForm({ schema: passwordForm, mutation: useMutation(), onDone });
  return (
    <Dialog
      icon={destructive ? 'lock-open-outline' : 'lock-closed-outline'}
      tone={destructive ? 'danger' : 'success'}
      onClose={() => !form.isBusy && onClose()}
      actions={[
        { label: t('cancel'), variant: 'secondary', disabled: form.isBusy, onPress: onClose },
        {
          label: submitLabel,
          variant: destructive ? 'danger' : 'primary',
          busy: form.isBusy,
          onPress: form.submit,
        },
      ]}
      {...dialog}
    >
      <PasswordField form={form} label={t('vault.name')} autoComplete="off" autoFocus />
      <Problem error={form.error} />
    </Dialog>
  );
}
