import { emailAddressSchema, emailCodeSchema } from '@faxwren/domain/emailToFax.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, FormField, FormProblem, TextButton, toast } from '../../components';
import { useMutationForm } from '../../hooks/useMutationForm';
import {
  useConfirmEmailCodeMutation,
  useSendEmailCodeMutation,
} from '../../services/Email/emailApi';

/** Asks for an address, then for the code that was emailed to it. */
export function AddAddressDialog({ onClose }) {
  const { t } = useTranslation('email');
  const [address, setAddress] = useState(null);
  const codeForm = useMutationForm({
    schema: emailCodeSchema,
    mutation: useConfirmEmailCodeMutation(),
    onDone() {
      toast.success(t('add.done'));
      onClose();
    },
  });
  const addressForm = useMutationForm({
    schema: emailAddressSchema,
    mutation: useSendEmailCodeMutation(),
    onDone(_result, input) {
      codeForm.reset({ ...input, code: '' });
      setAddress(input.address);
      toast.success(t('add.sent'));
    },
  });
  const form = address ? codeForm : addressForm;

  return (
    <Dialog
      icon="mail-outline"
      title={t(address ? 'add.codeTitle' : 'add.title')}
      message={t(address ? 'add.codeMessage' : 'add.message', { address })}
      actions={[
        { label: t('cancel'), variant: 'secondary', disabled: form.isBusy, onPress: onClose },
        { label: t(address ? 'add.confirm' : 'add.send'), busy: form.isBusy, onPress: form.submit },
      ]}
      onClose={addressForm.formState.isDirty ? () => {} : onClose}
    >
      {address ? (
        <>
          <FormField
            {...codeForm.fieldProps()}
            name="code"
            label={t('add.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
          <TextButton
            label={t('add.resend')}
            className="-my-2"
            busy={addressForm.isBusy}
            onPress={addressForm.submit}
          />
        </>
      ) : (
        <FormField
          {...addressForm.fieldProps()}
          name="address"
          label={t('add.address')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      )}
      <FormProblem error={addressForm.error ?? codeForm.error} />
    </Dialog>
  );
}
