import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { useConfirmVaultMutation } from '../../services/Security/securityApi';
import { VaultPasswordDialog } from './VaultPasswordDialog';

function Confirmation({ onAnswer }) {
  const { t } = useTranslation('security');
  return (
    <VaultPasswordDialog
      title={t('confirm.title')}
      message={t('confirm.message')}
      submitLabel={t('confirm.submit')}
      useMutation={useConfirmVaultMutation}
      onDone={() => onAnswer(true)}
      onClose={() => onAnswer(false)}
    />
  );
}

/** Asks for the vault password whenever the server wants it again, over whatever screen is open. */
export function useVaultConfirmation() {
  const { backend } = usePorts();
  const confirm = useConfirm();
  useEffect(
    () =>
      backend.onConfirmationNeeded(() =>
        confirm({ render: (answer) => <Confirmation onAnswer={answer} /> }),
      ),
    [backend, confirm],
  );
}
