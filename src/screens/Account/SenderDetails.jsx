import { formatAsTyped, formatFaxNumber } from '@faxwren/domain/faxNumber.js';
import { MAX_NAME_LENGTH } from '@faxwren/domain/limits.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormField,
  InnerFrame,
  Notice,
  QueryState,
  Select,
  Text,
  toast,
} from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAccountQuery, useUpdateProfileMutation } from '../../services/Account/accountApi';
import { deviceTimeZone, timeZoneOptions } from '../../utils/timeZones';
import { senderSchema } from './senderSchema';

const toFormValues = ({ senderName, callbackNumber, timeZone }) => ({
  senderName: senderName ?? '',
  callbackNumber: formatFaxNumber(callbackNumber ?? ''),
  timeZone: timeZone ?? deviceTimeZone(),
});

function SenderForm({ account }) {
  const { t } = useTranslation('account');
  const [updateProfile, { error, isLoading }] = useUpdateProfileMutation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(senderSchema),
    defaultValues: toFormValues(account),
  });
  useDiscardGuard(formState.isDirty);

  const save = handleSubmit(async (profile) => {
    if ((await updateProfile(profile)).error) return;
    reset(toFormValues(profile));
    toast.success(t('sender.saved'));
  });

  return (
    <InnerFrame
      title={t('sender.title')}
      footer={
        <Button label={t('save')} busy={isLoading} disabled={!formState.isDirty} onPress={save} />
      }
    >
      <Text variant="small" tone="muted">
        {t('sender.intro')}
      </Text>
      <FormField
        control={control}
        name="senderName"
        label={t('sender.name')}
        hint={t('sender.nameHint')}
        maxLength={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="callbackNumber"
        label={t('sender.number')}
        hint={t('sender.numberHint')}
        inputMode="tel"
        autoComplete="tel"
        format={formatAsTyped}
      />
      <Controller
        control={control}
        name="timeZone"
        render={({ field }) => (
          <Select
            label={t('sender.timeZone')}
            hint={t('sender.timeZoneHint')}
            options={timeZoneOptions(field.value)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {error && <Notice tone="danger" message={error.message} />}
    </InnerFrame>
  );
}

export function SenderDetails() {
  const { t } = useTranslation('account');
  const account = useAccountQuery();
  if (account.data) return <SenderForm account={account.data} />;
  return (
    <InnerFrame title={t('sender.title')}>
      <QueryState query={account} />
    </InnerFrame>
  );
}
