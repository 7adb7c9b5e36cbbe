import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuthFrame, Mark, Spinner } from '../../components';
import { TIMEOUT_MS } from '../../constants/timing';
import { useIsOnline } from '../../hooks/useIsOnline';
import { SignOutLink } from './SignOutLink';

/** Shown between a sign-in and the first word on whether it needs the vault password. */
export function Opening() {
  const { t } = useTranslation('security');
  const isOnline = useIsOnline();
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isLate || !isOnline) {
    return (
      <AuthFrame title={t('opening.title')} message={t('opening.message')} footer={<SignOutLink />}>
        <Spinner />
      </AuthFrame>
    );
  }
  return (
    <View className="flex-1 items-center justify-center gap-6 bg-chrome">
      <Mark size={128} onChrome />
      <Spinner tone="brand" />
    </View>
  );
}
