import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Chip,
  EmptyState,
  IconBadge,
  QueryState,
  Section,
  Text,
  TextButton,
  useConfirm,
} from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useApiKeysQuery, useRevokeApiKeyMutation } from '../../services/Developer/apiKeysApi';
import { formatDateTime } from '../../utils/format';
import { NewKeyDialog } from './NewKeyDialog';

function RevokeButton({ id, label }) {
  const { t } = useTranslation('security');
  const confirm = useConfirm();
  const [revoke, { isLoading }] = useToastedMutation(
    useRevokeApiKeyMutation(),
    t('keys.nowRevoked'),
  );

  async function ask() {
    const isSure = await confirm({
      title: t('keys.revokeTitle', { label }),
      message: t('keys.revokeMessage'),
      confirmLabel: t('keys.revoke'),
      destructive: true,
    });
    if (isSure) await revoke({ keyId: id });
  }

  return (
    <TextButton
      tone="danger"
      label={t('keys.revoke')}
      aria-label={t('keys.revokeNamed', { label })}
      busy={isLoading}
      onPress={ask}
    />
  );
}

function KeyRow({ id, label, prefix, createdAt, lastUsedAt, revokedAt }) {
  const { t } = useTranslation('security');
  const isWide = useIsWide();
  const times = [
    t('keys.created', { when: formatDateTime(createdAt) }),
    lastUsedAt ? t('keys.lastUsed', { when: formatDateTime(lastUsedAt) }) : t('keys.neverUsed'),
  ].map((text) => (
    <Text
      key={text}
      variant={isWide ? 'small' : 'caption'}
      tone="muted"
      className={isWide ? 'flex-1' : ''}
    >
      {text}
    </Text>
  ));

  return (
    <View role="group" aria-label={label} className="gap-1 py-3">
      <View className="flex-row items-center gap-3">
        <IconBadge icon="key-outline" tone={revokedAt ? 'neutral' : 'success'} square />
        <View className="flex-1">
          <Text variant="strong" tone={revokedAt ? 'muted' : 'text'}>
            {label}
          </Text>
          <Text variant="code" tone="muted">
            {t('keys.prefix', { prefix })}
          </Text>
        </View>
        {isWide && times}
        <View className={`items-end ${isWide ? 'min-w-20' : ''}`}>
          {revokedAt ? <Chip label={t('keys.revoked')} /> : <RevokeButton id={id} label={label} />}
        </View>
      </View>
      {!isWide && <View className="pl-[52px]">{times}</View>}
    </View>
  );
}

export function ApiKeysSection() {
  const { t } = useTranslation('security');
  const query = useApiKeysQuery(undefined, { refetchOnMountOrArgChange: true });
  const [isCreating, setCreating] = useState(false);
  const create = { icon: 'add', label: t('keys.new'), onPress: () => setCreating(true) };

  return (
    <Section
      title={t('keys.title')}
      action={query.data?.keys.length > 0 && <TextButton {...create} />}
    >
      <QueryState query={query} rows={2}>
        {({ keys }) => (
          <Card divided>
            {keys.length === 0 && (
              <EmptyState
                icon="key-outline"
                title={t('keys.emptyTitle')}
                message={t('keys.emptyMessage')}
                action={create}
              />
            )}
            {keys.map((key) => (
              <KeyRow key={key.id} {...key} />
            ))}
          </Card>
        )}
      </QueryState>
      {isCreating && <NewKeyDialog onClose={() => setCreating(false)} />}
    </Section>
  );
}
