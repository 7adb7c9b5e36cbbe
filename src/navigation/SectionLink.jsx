import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../components';
import { formatUnreadCount, useUnreadCount } from '../services/Inbox/useUnreadCount';
import { routeNamed } from './routes';

/** A real link in a browser, so that it can also be opened in a new tab. */
export function SectionLink({ section, isCurrent, onOpen, ...props }) {
  const open = (event) => {
    if (event?.metaKey || event?.ctrlKey || event?.shiftKey) return;
    event?.preventDefault();
    onOpen(section.screen);
  };
  return (
    <Touchable
      role="link"
      href={`/${routeNamed(section.screen).path}`}
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={open}
      {...props}
    />
  );
}

export function UnreadBadge({ onBrand = false, className = '' }) {
  const { t } = useTranslation();
  const count = useUnreadCount();
  if (!count) return null;
  return (
    <View
      role="img"
      aria-label={t('unread', { count: formatUnreadCount(count) })}
      className={`min-w-[18px] items-center rounded-full px-1 ${onBrand ? 'bg-onBrand' : 'bg-brand'} ${className}`}
    >
      <Text
        variant="caption"
        weight="bold"
        tone={onBrand ? 'brand' : 'onBrand'}
        maxFontSizeMultiplier={1.2}
      >
        {formatUnreadCount(count)}
      </Text>
    </View>
  );
}
