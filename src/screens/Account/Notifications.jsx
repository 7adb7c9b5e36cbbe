import { useTranslation } from 'react-i18next';
import { Card, InnerFrame, Notice, QueryState, Switch, Text } from '../../components';
import { usePorts } from '../../context/PortsContext';
import { usePushPermission } from '../../features/Notifications/usePushPermission';
import { useToastedMutation } from '../../hooks/useToastedMutation';
import { useAccountQuery, useUpdateProfileMutation } from '../../services/Account/accountApi';

const EVENTS = ['received', 'delivered', 'failed'];

function PermissionNotice() {
  const { t } = useTranslation('account');
  const { links } = usePorts();
  const { permission, ask } = usePushPermission();
  const notice = {
    unsupported: { message: t('notifications.phoneOnly') },
    undetermined: {
      message: t('notifications.notAllowed'),
      action: { label: t('notifications.allow'), onPress: ask },
    },
    denied: {
      tone: 'warning',
      message: t('notifications.blocked'),
      action: { label: t('notifications.openSettings'), onPress: () => links.openSettings() },
    },
  }[permission];
  return notice ? <Notice {...notice} /> : null;
}

export function Notifications() {
  const { t } = useTranslation('account');
  const account = useAccountQuery();
  const [updateProfile] = useToastedMutation(useUpdateProfileMutation());
  const change = (event, isOn) => updateProfile({ [`notifications.${event}`]: isOn });

  return (
    <InnerFrame title={t('notifications.title')}>
      <PermissionNotice />
      <QueryState query={account} rows={EVENTS.length}>
        {({ notifications }) => (
          <Card divided>
            {EVENTS.map((event) => (
              <Switch
                key={event}
                label={t(`notifications.events.${event}`)}
                value={notifications[event]}
                onChange={(isOn) => change(event, isOn)}
                className="py-4"
              />
            ))}
          </Card>
        )}
      </QueryState>
      <Text variant="small" tone="muted" className="px-1">
        {t('notifications.privacy')}
      </Text>
    </InnerFrame>
  );
}
