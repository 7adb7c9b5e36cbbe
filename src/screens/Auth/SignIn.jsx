import { z } from 'zod';
import { useSignInMutation } from '../../services/Auth/authApi';
import { CredentialsForm } from './CredentialsForm';

const passwordSchema = z.string().min(1, 'auth:invalid.passwordMissing');

export function SignIn({ navigation }) {
  return (
    <CredentialsForm
      mode="signIn"
      passwordSchema={passwordSchema}
      passwordProps={{ autoComplete: 'current-password' }}
      mutation={useSignInMutation()}
      onOther={() => navigation.navigate('SignUp')}
    />
  );
}
