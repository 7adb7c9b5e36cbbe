import { useTranslation } from 'react-i18next';
import { Dialog, FormProblem } from '../../components';
import { useMutationForm } from '../../hooks/useMutationForm';
import { PasswordField } from '../Auth/Fields';
import { passwordForm } from '../Auth/schemas';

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
  const form = useMutationForm({ schema: passwordForm, mutation: useMutation(), onDone });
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
      <FormProblem error={form.error} />
    </Dialog>
  );
}
