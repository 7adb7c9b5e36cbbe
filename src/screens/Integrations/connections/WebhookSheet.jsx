import { webhookFormSchema } from '@faxwren/domain/integrations/rules.js';
import { MAX_NAME_LENGTH } from '@faxwren/domain/limits.js';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, FormField, Sheet, Text } from '../../../components';
import { useGuardedClose } from '../../../hooks/useDiscardGuard';
import { useConnectByUrlMutation } from '../../../services/Integrations/connectionsApi';
import { StepNumber } from '../StepNumber';
import { aboutTool } from '../wording';
import { useConnected } from './useConnected';

export function WebhookSheet({ tool, connection, onClose }) {
  const { t } = useTranslation('integrations');
  const onConnected = useConnected();
  const [connectByUrl, { isLoading }] = useConnectByUrlMutation();
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(webhookFormSchema),
    defaultValues: { url: '', label: connection?.label ?? '' },
  });

  const submit = handleSubmit(async (values) => {
    const { data, error } = await connectByUrl({ ...values, tool, connectionId: connection?.id });
    if (error) return setError('url', { message: error.message });
    onClose();
    onConnected(data);
  });

  const dismiss = useGuardedClose(isDirty, onClose);

  return (
    <Sheet
      title={t('catalog.connectNamed', aboutTool({ tool }))}
      onClose={dismiss}
      footer={<Button label={t('catalog.connect')} busy={isLoading} onPress={submit} />}
    >
      <Card inset role="list" className="gap-2.5">
        {t(`webhook.steps.${tool}`, { returnObjects: true }).map((step, index) => (
          <View key={step} role="listitem" className="flex-row items-center gap-3">
            <StepNumber number={index + 1} />
            <Text variant="small" className="flex-1">
              {step}
            </Text>
          </View>
        ))}
      </Card>
      <FormField
        control={control}
        name="url"
        label={t('webhook.url')}
        hint={t('webhook.urlHint')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <FormField
        control={control}
        name="label"
        label={t('webhook.label')}
        placeholder={t('webhook.labelPlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
