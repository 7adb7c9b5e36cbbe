import { MAX_KEY_LABEL_LENGTH, newKeySchema } from '@faxwren/domain/apiKeys.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, FormField, FormProblem, SecretBox } from '../../components';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useCreateApiKeyMutation } from '../../services/Developer/apiKeysApi';

/** Asks for a label, then shows the secret. A stray tap outside loses neither. */
export function NewKeyDialog({ onClose }) {
  const { t } = useTranslation('security');
  const [secret, setSecret] = useState(null);
  const form = useMutationForm({
    schema: newKeySchema,
    mutation: useCreateApiKeyMutation(),
    onDone: (key) => setSecret(key.secret),
  });
  const { isDirty } = form.formState;
  const closeIfUntouched = () => !isDirty && onClose();

  if (secret) {
    return (
      <Dialog
        icon="checkmark"
        title={t('keys.createdTitle')}
        message={t('keys.createdMessage')}
        actions={[{ label: t('done'), onPress: onClose }]}
        onClose={closeIfUntouched}
      >
        <SecretBox label={t('keys.secret')} value={secret} testID="api-key-secret" />
      </Dialog>
    );
  }
  return (
    <Dialog
      icon="key-outline"
      title={t('keys.createTitle')}
      message={t('keys.createMessage')}
      actions={[
        { label: t('cancel'), variant: 'secondary', disabled: form.isBusy, onPress: onClose },
        { label: t('keys.submit'), busy: form.isBusy, onPress: form.submit },
      ]}
      onClose={closeIfUntouched}
    >
      <FormField
        {...form.fieldProps()}
        name="label"
        label={t('keys.label')}
        placeholder={t('keys.labelExample')}
        maxLength={MAX_KEY_LABEL_LENGTH}
        readOnly={form.isBusy}
        autoFocus
      />
      <FormProblem error={form.error} />
    </Dialog>
  );
}
