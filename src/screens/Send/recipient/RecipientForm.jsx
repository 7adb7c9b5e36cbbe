import { formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { MAX_NAME_LENGTH } from '@faxwren/domain/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Sheet, TextButton, toast } from '../../../components';
import { useGuardedClose } from '../../../hooks/useDiscardGuard';
import {
  useNameRecipientMutation,
  useRemoveRecipientMutation,
} from '../../../services/Send/recipientsApi';

export function RecipientForm({ recipient, onClose }) {
  const { t } = useTranslation('send');
  const [typed, setTyped] = useState(recipient.name ?? '');
  const [nameRecipient, naming] = useNameRecipientMutation();
  const [removeRecipient, removal] = useRemoveRecipientMutation();
  const name = typed.trim() || null;
  const close = useGuardedClose(name !== recipient.name, onClose);

  async function save() {
    if (!(await nameRecipient({ id: recipient.id, name })).error) onClose();
  }

  async function remove() {
    if ((await removeRecipient(recipient.id)).error) return;
    onClose();
    toast.success(t('recipient.removed'));
  }

  return (
    <Sheet
      title={formatFaxNumber(recipient.e164)}
      onClose={close}
      footer={
        <>
          <Button label={t('save')} busy={naming.isLoading} onPress={save} />
          <TextButton
            label={t('recipient.remove')}
            tone="danger"
            busy={removal.isLoading}
            onPress={remove}
          />
        </>
      }
    >
      <Field
        label={t('recipient.name')}
        autoCapitalize="words"
        autoComplete="off"
        maxLength={MAX_NAME_LENGTH}
        value={typed}
        error={(naming.error ?? removal.error)?.message}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
