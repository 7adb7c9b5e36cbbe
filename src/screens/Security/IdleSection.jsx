import {
  appLockOf,
  BROWSER_IDLE_MINUTES,
  IDLE_MINUTE_CHOICES,
  signsOutWhenIdle,
} from '@faxwren/domain/appLock.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Chip,
  IconBadge,
  QueryState,
  Section,
  Select,
  SettingRow,
  Switch,
} from '../../components';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useAccountQuery } from '../../services/Account/accountApi';
import { useSetAppLockMutation } from '../../services/Security/securityApi';

function AppLockSetting({ saved }) {
  const { t } = useTranslation('security');
  const [setAppLock, { isLoading, originalArgs }] = useToastedMutation(useSetAppLockMutation());
  const appLock = isLoading ? originalArgs : saved;
  const change = (fields) => setAppLock({ ...appLock, ...fields });

  return (
    <View className="gap-3 py-3">
      <Switch
        before={<IconBadge icon="finger-print" tone="success" square />}
        label={t('lock.name')}
        hint={t('lock.hint')}
        value={appLock.enabled}
        onChange={(enabled) => change({ enabled })}
      />
      {appLock.enabled && (
        <Select
          label={t('lock.after')}
          className="pb-1"
          options={IDLE_MINUTE_CHOICES.map((count) => ({
            value: count,
            label: t('lock.minutes', { count }),
          }))}
          value={appLock.idleMinutes}
          onChange={(idleMinutes) => change({ idleMinutes })}
        />
      )}
    </View>
  );
}

export function IdleSection() {
  const { t } = useTranslation('security');
  return (
    <Section title={t('lock.section')}>
      <QueryState query={useAccountQuery()} rows={1}>
        {(account) => (
          <Card divided>
            <AppLockSetting saved={appLockOf(account)} />
            {signsOutWhenIdle(account) && (
              <SettingRow
                icon="desktop-outline"
                title={t('lock.browser')}
                subtitle={t('lock.browserHint', { minutes: BROWSER_IDLE_MINUTES })}
                trailing={<Chip tone="success" label={t('on')} />}
              />
            )}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}
