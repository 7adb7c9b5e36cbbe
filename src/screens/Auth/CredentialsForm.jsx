import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { AuthFrame, Button, FormField, Notice, Text, TextButton } from '../../components';

const emailSchema = z.string().trim().toLowerCase().pipe(z.email('auth:invalid.email'));

/** What signing in and signing up share. `mode` is the group of their texts. */
export function CredentialsForm({ mode, passwordSchema, passwordProps, mutation, onOther }) {
  const { t } = useTranslation('auth');
  const [send, { error, isLoading }] = mutation;
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(z.object({ email: emailSchema, password: passwordSchema })),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit((credentials) => send(credentials));

  return (
    <AuthFrame
      title={t(`${mode}.title`)}
      footer={
        <View className="flex-row flex-wrap items-center justify-center gap-x-1">
          <Text variant="small" tone="onChrome">
            {t(`${mode}.otherQuestion`)}
          </Text>
          <TextButton label={t(`${mode}.other`)} tone="brand" onPress={onOther} />
        </View>
      }
    >
      <FormField
        control={control}
        name="email"
        label={t('email')}
        placeholder={t('emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('password')}
        secret
        onSubmitEditing={submit}
        {...passwordProps}
      />
      {error && <Notice tone="danger" message={error.message} />}
      <Button label={t(`${mode}.submit`)} busy={isLoading} onPress={submit} className="mt-2" />
    </AuthFrame>
  );
}
