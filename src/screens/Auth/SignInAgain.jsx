import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button, Dialog, FormProblem } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { selectUser } from '../../features/Session/sessionSlice';
import { useMutationForm } from '../../hooks/useMutationForm';
import { describeError } from '../../utils/errors';
import { AppleButton } from './AppleButton';
import { PasswordField } from './Fields';
import { passwordForm } from './schemas';

/** Shaped like a mutation, but what it yields is a credential, which stays out of the store. */
function useSignInAgain(port, onSignedIn) {
  const [state, setState] = useState({});

  async function send(input) {
    setState({ isLoading: true });
    try {
      await onSignedIn(await port.signInAgain(input));
      setState({});
    } catch (error) {
      setState({ error: describeError(error) });
    }
    return {};
  }
  return [send, state];
}

/**
 * Has the signed-in user prove it, by password or with Apple. `onSignedIn({ proof, revokeApple })`
 * may be async: the form stays busy meanwhile, and shows what it throws.
 */
export function SignInAgainForm({ submitLabel, destructive = false, onSignedIn }) {
  const { t } = useTranslation('auth');
  const { apple, auth } = usePorts();
  const { providers } = useSelector(selectUser);
  const form = useMutationForm({
    schema: passwordForm,
    mutation: useSignInAgain(auth, onSignedIn),
  });
  const [askApple, byApple] = useSignInAgain(apple, onSignedIn);

  // Apple comes first, because only a sign-in with Apple yields the token that can be revoked.
  if (apple && providers.includes('apple.com')) {
    return (
      <>
        <FormProblem error={byApple.error} />
        <AppleButton busy={byApple.isLoading} onPress={() => askApple()} />
      </>
    );
  }
  return (
    <>
      <PasswordField form={form} label={t('again.password')} autoFocus />
      <FormProblem error={form.error} />
      <Button
        label={submitLabel ?? t('again.submit')}
        variant={destructive ? 'danger' : 'primary'}
        busy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );
}

export function SignInAgainDialog({ title, message, onClose, ...form }) {
  const { t } = useTranslation('auth');
  return (
    <Dialog
      icon="person-circle-outline"
      tone={form.destructive ? 'danger' : 'success'}
      title={title ?? t('again.title')}
      message={message}
      onClose={onClose}
    >
      <SignInAgainForm {...form} />
      <Button label={t('cancel')} variant="secondary" className="-mt-1" onPress={onClose} />
    </Dialog>
  );
}
