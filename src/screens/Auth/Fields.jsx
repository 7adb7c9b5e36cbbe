import { useTranslation } from 'react-i18next';
import { FormField } from '../../components';
import { PasswordChecklist } from './PasswordChecklist';

export function EmailField({ form, next }) {
  const { t } = useTranslation('auth');
  return (
    <FormField
      {...form.fieldProps(next)}
      name="email"
      label={t('email')}
      placeholder={t('emailExample')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField({ form, next, ...props }) {
  return (
    <FormField
      {...form.fieldProps(next)}
      secret
      name="password"
      autoComplete="current-password"
      {...props}
    />
  );
}

/** With a `repeatLabel` it is typed twice. */
export function NewPasswordFields({ form, email, label, hint, repeatLabel }) {
  const shared = { form, autoComplete: 'new-password' };
  return (
    <>
      <PasswordField
        {...shared}
        name="newPassword"
        label={label}
        hint={hint}
        next={repeatLabel && 'repeat'}
      />
      <PasswordChecklist password={form.watch('newPassword')} email={email} />
      {repeatLabel && <PasswordField {...shared} name="repeat" label={repeatLabel} />}
    </>
  );
}
