import { ForgotPassword } from './ForgotPassword';
import { SignIn } from './SignIn';
import { SignUp } from './SignUp';

export default [
  { name: 'SignIn', component: SignIn, title: 'auth:signIn.title' },
  { name: 'SignUp', component: SignUp, title: 'auth:signUp.title' },
  { name: 'ForgotPassword', component: ForgotPassword, title: 'auth:forgot.title' },
];
