import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  EmptyState,
  QueryState,
  Section,
  SettingRow,
  Switch,
  TextButton,
  useConfirm,
} from '../../components';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import {
  useRemoveWebhookMutation,
  useRotateWebhookSecretMutation,
  useSendTestWebhookMutation,
  useSetWebhookActiveMutation,
  useWebhookQuery,
} from '../../services/Developer/webhookApi';
import { formatDateTime } from '../../utils/format';
import { WebhookSecretDialog, WebhookUrlDialog } from './WebhookDialogs';
import { WebhookLog } from './WebhookLog';

function WebhookCard({ webhook: { url, active, previousSecretUntil }, onEdit, onNewSecret }) {
  const { t } = useTranslation('developer');
  const confirm = useConfirm();
  const [setActive] = useToastedMutation(useSetWebhookActiveMutation());
  const [sendTest, testing] = useToastedMutation(
    useSendTestWebhookMutation(),
    t('webhook.testSent'),
  );
  const [rotate, rotating] = useToastedMutation(useRotateWebhookSecretMutation());
  const [remove, removing] = useToastedMutation(useRemoveWebhookMutation(), t('webhook.removed'));

  async function askToRotate() {
    const question = {
      title: t('webhook.rotateTitle'),
      message: t('webhook.rotateMessage'),
      confirmLabel: t('webhook.rotate'),
    };
    if (!(await confirm(question))) return;
    onNewSecret((await rotate()).data?.secret);
    rotating.reset();
  }

  async function askToRemove() {
    const question = {
      title: t('webhook.removeTitle'),
      message: t('webhook.removeMessage'),
      confirmLabel: t('webhook.remove'),
    };
    if (await confirm({ ...question, destructive: true })) await remove();
  }

  return (
    <Card divided>
      <SettingRow
        title={t('webhook.url')}
        subtitle={url}
        trailing={<TextButton label={t('webhook.edit')} onPress={onEdit} />}
      />
      <SettingRow
        title={t('webhook.secret')}
        subtitle={
          previousSecretUntil
            ? t('webhook.overlap', { when: formatDateTime(previousSecretUntil) })
            : t('webhook.secretHidden')
        }
        trailing={
          <TextButton label={t('webhook.rotate')} busy={rotating.isLoading} onPress={askToRotate} />
        }
      />
      <View className="py-2.5">
        <Switch
          label={t('webhook.active')}
          hint={t('webhook.activeHint')}
          value={active}
          onChange={(value) => setActive({ active: value })}
        />
      </View>
      <View className="flex-row justify-between py-1">
        <TextButton
          label={t('webhook.test')}
          icon="paper-plane-outline"
          disabled={!active}
          busy={testing.isLoading}
          onPress={() => sendTest()}
        />
        <TextButton
          label={t('webhook.remove')}
          tone="danger"
          busy={removing.isLoading}
          onPress={askToRemove}
        />
      </View>
    </Card>
  );
}

export function WebhookSection() {
  const { t } = useTranslation('developer');
  const query = useWebhookQuery();
  const [isEditing, setEditing] = useState(false);
  const [secret, setSecret] = useState(null);
  const webhook = query.data?.webhook;
  const edit = () => setEditing(true);

  function showSaved(saved) {
    setEditing(false);
    setSecret(saved.secret);
  }

  return (
    <>
      <Section title={t('webhook.title')}>
        <QueryState query={query} rows={2}>
          {() =>
            webhook ? (
              <WebhookCard webhook={webhook} onEdit={edit} onNewSecret={setSecret} />
            ) : (
              <Card divided>
                <EmptyState
                  icon="flash-outline"
                  title={t('webhook.emptyTitle')}
                  message={t('webhook.emptyMessage')}
                  action={{ label: t('webhook.add'), variant: 'secondary', onPress: edit }}
                />
              </Card>
            )
          }
        </QueryState>
      </Section>
      {webhook && <WebhookLog />}
      {isEditing && (
        <WebhookUrlDialog
          url={webhook?.url}
          onSaved={showSaved}
          onClose={() => setEditing(false)}
        />
      )}
      {secret && <WebhookSecretDialog secret={secret} onDone={() => setSecret(null)} />}
    </>
  );
}
