import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, BackHandler } from 'react-native';
import { useDispatch } from 'react-redux';
import { AuthFrame, Button, TextButton } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { endSession } from '../../features/Session/sessionThunks';
import { SignInAgainForm } from '../Auth/SignInAgain';
import { SignOutLink } from './SignOutLink';

/** Android's back button would otherwise close the screens beneath the lock. */
function useBackLeavesApp() {
  useEffect(() => {
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => presses.remove();
  }, []);
}

/** With `asksAtOnce` the phone's prompt opens by itself, which suits someone who has just come back. */
export function LockScreen({ asksAtOnce, onUnlock }) {
  const { t } = useTranslation('security');
  const dispatch = useDispatch();
  const { deviceLock } = usePorts();
  const [hasDeviceLock, setHasDeviceLock] = useState(true);
  const [prefersSignIn, setPrefersSignIn] = useState(false);
  const signsIn = prefersSignIn || !hasDeviceLock;
  useBackLeavesApp();

  const askDevice = useCallback(async () => {
    try {
      if (await deviceLock.unlock({ promptMessage: t('lock.prompt'), cancelLabel: t('cancel') }))
        onUnlock();
    } catch {
      setPrefersSignIn(true);
    }
  }, [deviceLock, onUnlock, t]);

  useEffect(() => {
    deviceLock.isSetUp().then((isSetUp) => {
      setHasDeviceLock(isSetUp);
      if (isSetUp && asksAtOnce && AppState.currentState !== 'background') askDevice();
    });
  }, [deviceLock, askDevice, asksAtOnce]);

  return (
    <AuthFrame
      title={t('lock.title')}
      message={signsIn ? t('lock.signInMessage') : t('lock.message')}
      footer={<SignOutLink label={t('lock.leave')} onPress={() => dispatch(endSession())} />}
    >
      {signsIn ? (
        <SignInAgainForm submitLabel={t('lock.unlock')} onSignedIn={onUnlock} />
      ) : (
        <Button label={t('lock.unlock')} icon="finger-print" className="mt-1" onPress={askDevice} />
      )}
      {hasDeviceLock && (
        <TextButton
          label={signsIn ? t('lock.useDevice') : t('lock.useSignIn')}
          className="-my-2"
          onPress={() => setPrefersSignIn(!prefersSignIn)}
        />
      )}
    </AuthFrame>
  );
}
