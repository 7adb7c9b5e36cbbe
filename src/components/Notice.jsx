import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

/** A tinted banner. `action` is a TextButton's props. */
export function Notice({ tone = 'info', icon, title, message, action, className = '' }) {
  const look = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-2xl px-4 py-3 ${look.ground} ${className}`}
    >
      <Icon name={icon ?? look.icon} size={20} tone={look.ink} />
      <View className="flex-1">
        {title ? (
          <Text variant="label" tone={look.ink}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" tone={look.ink}>
            {message}
          </Text>
        ) : null}
        {action && <TextButton className="-mb-2.5 -mt-1 self-start" {...action} />}
      </View>
    </View>
  );
}

export function OfflineBanner({ message, className }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t('offline')}
      message={message}
      className={className}
    />
  );
}
