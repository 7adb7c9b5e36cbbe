import { webhookSchema } from '@faxwren/domain/webhook.js';
import { useTranslation } from 'react-i18next';
import { Dialog, FormField, FormProblem, SecretBox } from '../../components';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useSaveWebhookMutation } from '../../services/Developer/webhookApi';

export function WebhookUrlDialog({ url = '', onSaved, onClose }) {
  const { t } = useTranslation('developer');
  const form = useMutationForm({
    schema: webhookSchema,
    initial: { url },
    mutation: useSaveWebhookMutation(),
    onDone: onSaved,
  });
  return (
    <Dialog
      icon="flash-outline"
      title={t('webhook.urlTitle')}
      message={t('webhook.urlMessage')}
      actions={[
        { label: t('cancel'), variant: 'secondary', disabled: form.isBusy, onPress: onClose },
        { label: t('save'), busy: form.isBusy, onPress: form.submit },
      ]}
      onClose={form.formState.isDirty ? () => {} : onClose}
    >
      <FormField
        {...form.fieldProps()}
        name="url"
        label={t('webhook.url')}
        placeholder={t('webhook.urlExample')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <FormProblem error={form.error} />
    </Dialog>
  );
}

/** Only its button closes it, since the secret can't be shown again. */
export function WebhookSecretDialog({ secret, onDone }) {
  const { t } = useTranslation('developer');
  return (
    <Dialog
      icon="checkmark"
      title={t('webhook.secretTitle')}
      message={t('webhook.secretMessage')}
      actions={[{ label: t('done'), onPress: onDone }]}
      onClose={() => {}}
    >
      <SecretBox label={t('webhook.secret')} value={secret} testID="webhook-secret" />
    </Dialog>
  );
}
