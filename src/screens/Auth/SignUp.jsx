import { emailSchema } from '@faxwren/domain/passwords.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuthFrame, Button, FormProblem, Text, TextButton } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useSignUpMutation } from '../../services/Auth/authApi';
import { AppleSignIn } from './AppleButton';
import { EmailField, NewPasswordFields } from './Fields';
import { FooterLink } from './FooterLink';
import { newPasswordForm } from './schemas';

const schema = newPasswordForm({ email: emailSchema });

function Consent() {
  const { t } = useTranslation('auth');
  const { config, links } = usePorts();
  return (
    <View className="-mb-3 items-center pt-1">
      <Text variant="caption" tone="muted" className="-mb-2 text-center">
        {t('signUp.consent')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        <TextButton label={t('signUp.terms')} onPress={() => links.open(config.termsUrl)} />
        <TextButton label={t('signUp.privacy')} onPress={() => links.open(config.privacyUrl)} />
      </View>
    </View>
  );
}

export function SignUp({ navigation }) {
  const { t } = useTranslation('auth');
  const form = useMutationForm({ schema, mutation: useSignUpMutation() });
  return (
    <AuthFrame
      title={t('signUp.title')}
      footer={
        <FooterLink
          text={t('signUp.otherQuestion')}
          label={t('signUp.other')}
          onPress={() => navigation.popTo('SignIn')}
        />
      }
    >
      <EmailField form={form} next="newPassword" />
      <NewPasswordFields form={form} label={t('password')} email={form.watch('email')} />
      <FormProblem error={form.error} />
      <Button
        label={t('signUp.submit')}
        className="mt-1"
        busy={form.isBusy}
        onPress={form.submit}
      />
      <AppleSignIn />
      <Consent />
    </AuthFrame>
  );
}
