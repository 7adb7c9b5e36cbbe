import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  IconButton,
  QueryState,
  Section,
  SettingRow,
  Text,
  TextButton,
  useConfirm,
} from '../../components';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useAccountQuery } from '../../services/Account/accountApi';
import { useRemoveEmailAddressMutation } from '../../services/Email/emailApi';
import { VerifyEmail } from '../Security/VerifyEmail';
import { AddAddressDialog } from './AddAddressDialog';

function AddressRow({ address }) {
  const { t } = useTranslation('email');
  const confirm = useConfirm();
  const [remove, { isLoading }] = useToastedMutation(
    useRemoveEmailAddressMutation(),
    t('addresses.removed'),
  );

  async function askToRemove() {
    const question = {
      title: t('addresses.removeTitle'),
      message: t('addresses.removeMessage', { address }),
      confirmLabel: t('addresses.remove'),
    };
    if (await confirm({ ...question, destructive: true })) await remove({ address });
  }

  return (
    <SettingRow
      title={address}
      trailing={
        <IconButton
          icon="trash-outline"
          size={20}
          tone="muted"
          className="-mr-2"
          label={t('addresses.removeNamed', { address })}
          busy={isLoading}
          onPress={askToRemove}
        />
      }
    />
  );
}

export function RegisteredAddresses() {
  const { t } = useTranslation('email');
  const [isAdding, setAdding] = useState(false);
  return (
    <Section
      title={t('addresses.title')}
      action={<TextButton icon="add" label={t('addresses.add')} onPress={() => setAdding(true)} />}
    >
      <VerifyEmail />
      <QueryState query={useAccountQuery()} rows={1}>
        {({ registeredEmails }) => (
          <Card divided>
            {registeredEmails.length === 0 && (
              <Text variant="small" tone="muted" className="py-6 text-center">
                {t('addresses.empty')}
              </Text>
            )}
            {registeredEmails.map((address) => (
              <AddressRow key={address} address={address} />
            ))}
          </Card>
        )}
      </QueryState>
      {isAdding && <AddAddressDialog onClose={() => setAdding(false)} />}
    </Section>
  );
}
