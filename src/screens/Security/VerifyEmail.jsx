import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, Card, SettingRow, toast } from '../../components';
import { selectUser } from '../../features/Session/sessionSlice';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import {
  useCheckVerificationMutation,
  useSendVerificationMutation,
} from '../../services/Auth/authApi';

/** Walks the user through verifying the account's email. It shows nothing once that is done. */
export function VerifyEmail() {
  const { t } = useTranslation('security');
  const { email, emailVerified } = useSelector(selectUser);
  const [send, sending] = useToastedMutation(useSendVerificationMutation(), t('signIn.resent'));
  const [check, checking] = useToastedMutation(useCheckVerificationMutation());
  if (emailVerified || !email) return null;

  async function recheck() {
    const { data: isVerified, error } = await check();
    if (isVerified) toast.success(t('signIn.nowVerified'));
    else if (!error) toast.error(t('signIn.notYet'));
  }

  return (
    <Card className="pt-1">
      <SettingRow
        icon="mail-unread-outline"
        tone="warning"
        title={t('signIn.verifyTitle')}
        subtitle={t('signIn.verifyMessage', { email })}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          className="grow"
          label={t('signIn.check')}
          busy={checking.isLoading}
          onPress={recheck}
        />
        <Button
          size="small"
          className="grow"
          variant="secondary"
          label={t('signIn.resend')}
          busy={sending.isLoading}
          onPress={() => send()}
        />
      </View>
    </Card>
  );
}
