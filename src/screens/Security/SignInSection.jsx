import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card, Chip, Notice, Section, SettingRow, Spinner, useConfirm } from '../../components';
import { selectHasDraft } from '../../features/Draft';
import { selectUser } from '../../features/Session/sessionSlice';
import { useSignOutEverywhereMutation } from '../../services/Auth/authApi';
import { VerifyEmail } from './VerifyEmail';

function SignOutEverywhere() {
  const { t } = useTranslation('security');
  const confirm = useConfirm();
  const hasDraft = useSelector(selectHasDraft);
  const [signOutEverywhere, { error, isLoading }] = useSignOutEverywhereMutation();

  async function ask() {
    const isSure = await confirm({
      icon: 'log-out-outline',
      title: t('everywhere.question'),
      message: hasDraft ? t('everywhere.messageWithDraft') : t('everywhere.message'),
      confirmLabel: t('everywhere.confirm'),
      destructive: true,
    });
    if (isSure) signOutEverywhere();
  }

  return (
    <>
      <SettingRow
        icon="log-out-outline"
        tone="danger"
        title={t('everywhere.title')}
        subtitle={t('everywhere.hint')}
        trailing={isLoading ? <Spinner /> : undefined}
        disabled={isLoading}
        onPress={ask}
      />
      {error && <Notice tone="danger" message={error.message} className="mb-4" />}
    </>
  );
}

export function SignInSection() {
  const { t } = useTranslation('security');
  const navigation = useNavigation();
  const { email, emailVerified, providers } = useSelector(selectUser);
  return (
    <Section title={t('signIn.title')}>
      <VerifyEmail />
      <Card divided>
        {emailVerified && (
          <SettingRow
            icon="mail-outline"
            title={t('auth:email')}
            subtitle={email}
            trailing={<Chip tone="success" label={t('signIn.verified')} />}
          />
        )}
        {providers.includes('apple.com') && (
          <SettingRow icon="logo-apple" title={t('auth:apple')} subtitle={t('signIn.appleHint')} />
        )}
        {providers.includes('password') && (
          <SettingRow
            icon="keypad-outline"
            title={t('password.change')}
            subtitle={t('password.hint')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <SignOutEverywhere />
      </Card>
    </Section>
  );
}
