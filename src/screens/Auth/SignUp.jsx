import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSignUpMutation } from '../../services/Auth/authApi';
import { CredentialsForm } from './CredentialsForm';

const passwordSchema = z.string().min(12, 'auth:invalid.passwordShort');

export function SignUp({ navigation }) {
  const { t } = useTranslation('auth');
  return (
    <CredentialsForm
      mode="signUp"
      passwordSchema={passwordSchema}
      passwordProps={{ autoComplete: 'new-password', hint: t('signUp.passwordHint') }}
      mutation={useSignUpMutation()}
      onOther={() => navigation.popTo('SignIn')}
    />
  );
}
