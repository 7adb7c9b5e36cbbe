import { useTranslation } from 'react-i18next';
import { Button, FormProblem } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { useTheme } from '../../context/ThemeContext';
import { useSignInWithAppleMutation } from '../../services/Auth/authApi';

/** Apple's own button where the system has one. It can't show a spinner, so ours takes over then. */
export function AppleButton({ busy, onPress }) {
  const { t } = useTranslation('auth');
  const { NativeButton } = usePorts().apple;
  const isOnDark = useTheme().scheme === 'dark';
  if (NativeButton && !busy) return <NativeButton isOnDark={isOnDark} onPress={onPress} />;
  return (
    <Button
      variant={isOnDark ? 'light' : 'dark'}
      icon="logo-apple"
      label={t('apple')}
      busy={busy}
      onPress={onPress}
    />
  );
}

export function AppleSignIn() {
  const { apple } = usePorts();
  const [signIn, { error, isLoading }] = useSignInWithAppleMutation();
  if (!apple) return null;
  return (
    <>
      <AppleButton busy={isLoading} onPress={() => signIn()} />
      <FormProblem error={error} />
    </>
  );
}
