import { emailSchema } from '@faxwren/domain/passwords.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AuthFrame, Button, FormProblem, Notice, TextButton } from '../../components';
import { useMutationForm } from '../../hooks/useMutationForm';
import { useSendPasswordResetMutation } from '../../services/Auth/authApi';
import { EmailField } from './Fields';
import { FooterLink } from './FooterLink';

const schema = z.object({ email: emailSchema });

export function ForgotPassword({ navigation, route }) {
  const { t } = useTranslation('auth');
  const [sentTo, setSentTo] = useState(null);
  const form = useMutationForm({
    schema,
    mutation: useSendPasswordResetMutation(),
    initial: route.params,
    onDone: (_, { email }) => setSentTo(email),
  });
  const back = { label: t('forgot.back'), onPress: () => navigation.popTo('SignIn') };

  if (sentTo) {
    return (
      <AuthFrame title={t('forgot.sentTitle')}>
        <Notice tone="success" icon="mail" message={t('forgot.sentMessage', { email: sentTo })} />
        <Button {...back} />
        <TextButton label={t('forgot.retry')} className="-my-2" onPress={() => setSentTo(null)} />
      </AuthFrame>
    );
  }
  return (
    <AuthFrame
      title={t('forgot.title')}
      message={t('forgot.message')}
      footer={<FooterLink text={t('forgot.otherQuestion')} {...back} />}
    >
      <EmailField form={form} />
      <FormProblem error={form.error} />
      <Button
        label={t('forgot.submit')}
        className="mt-1"
        busy={form.isBusy}
        onPress={form.submit}
      />
    </AuthFrame>
  );
}
