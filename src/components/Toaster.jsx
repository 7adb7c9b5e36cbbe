import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useIsWide } from '../hooks/useIsWide';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const BRIEF_MS = 3500;
const LONG_MS = 7000;
const BELOW_HEADER = { phone: 72, wide: 100 };

const ICONS = {
  success: { name: 'checkmark-circle', tone: 'brand' },
  error: { name: 'alert-circle', tone: 'onChrome' },
  info: { name: 'information-circle', tone: 'onChromeMuted' },
};

function renderToast({ type, text1, isVisible, hide, props: { action } }) {
  if (!isVisible) return null;
  return (
    <Pressable
      role="alert"
      accessible={false}
      tabIndex={-1}
      onPress={() => hide()}
      className="mx-4 min-h-12 max-w-[480px] flex-row items-center gap-2.5 rounded-3xl border border-chromeRaised bg-chrome px-4"
    >
      <Icon size={20} {...ICONS[type]} />
      <Text variant="small" weight="medium" tone="onChrome" className="shrink py-3">
        {text1}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          tone="brand"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </Pressable>
  );
}

const config = { success: renderToast, error: renderToast, info: renderToast };

export function Toaster() {
  const belowHeader = BELOW_HEADER[useIsWide() ? 'wide' : 'phone'];
  return <Toast config={config} topOffset={useSafeAreaInsets().top + belowHeader} />;
}

const show =
  (type) =>
  (message, { action } = {}) => {
    const visibilityTime = action || type === 'error' ? LONG_MS : BRIEF_MS;
    Toast.show({ type, text1: message, visibilityTime, props: { action } });
    AccessibilityInfo.announceForAccessibility(message);
  };

/** `toast.success(message, { action: { label, onPress } })`. */
export const toast = {
  success: show('success'),
  error: show('error'),
  info: show('info'),
  hide: () => Toast.hide(),
};
