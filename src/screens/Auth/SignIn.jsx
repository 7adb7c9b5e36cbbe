import { BROWSER_IDLE_MINUTES } from '@faxwren/domain/appLock.js';
import { emailSchema } from '@faxwren/domain/passwords.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { AuthFrame, Button, FormProblem, Notice, TextButton } from '../../components';
import { selectLastEnding } from '../../features/Session/sessionSlice';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useSignInMutation } from '../../services/Auth/authApi';
import { AppleSignIn } from './AppleButton';
import { EmailField, PasswordField } from './Fields';
import { FooterLink } from './FooterLink';
import { currentPasswordSchema } from './schemas';

const schema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignIn({ navigation }) {
  const { t } = useTranslation('auth');
  const ending = useSelector(selectLastEnding);
  // After any other sign-out, the next person at this device may be someone else.
  const email = ending?.reason === 'passwordChanged' ? ending.email : '';
  const form = useMutationForm({ schema, mutation: useSignInMutation(), initial: { email } });
  const resetPassword = () =>
    navigation.navigate('ForgotPassword', { email: form.getValues('email') });

  return (
    <AuthFrame
      title={t('signIn.title')}
      footer={
        <FooterLink
          text={t('signIn.otherQuestion')}
          label={t('signIn.other')}
          onPress={() => navigation.navigate('SignUp')}
        />
      }
    >
      {ending && !form.formState.isSubmitted && (
        <Notice message={t(`ended.${ending.reason}`, { minutes: BROWSER_IDLE_MINUTES })} />
      )}
      <EmailField form={form} next="password" />
      <PasswordField form={form} label={t('password')} />
      <TextButton label={t('signIn.forgot')} className="-my-2 self-end" onPress={resetPassword} />
      <FormProblem
        error={form.error}
        lockoutAction={{ label: t('lockout.reset'), onPress: resetPassword }}
      />
      <Button label={t('signIn.submit')} busy={form.isBusy} onPress={form.submit} />
      <AppleSignIn />
    </AuthFrame>
  );
}
