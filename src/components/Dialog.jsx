import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { IconBadge } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** `actions` are Button props, the main one last. They stack when their labels are long. */
export function Dialog({
  visible = true,
  icon,
  tone = 'success',
  title,
  message,
  actions = [],
  onClose,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      className="items-center justify-center px-5"
      style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 16 }}
    >
      <View className="w-full max-w-[420px] shrink rounded-3xl border border-sunken bg-surface">
        <ScrollView
          contentContainerClassName="gap-4 p-6"
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <View className="items-center gap-2">
            {icon && <IconBadge icon={icon} tone={tone} size={64} />}
            <Text variant="heading" level={2} className="mt-1 w-full text-center web:text-balance">
              {title}
            </Text>
            {message ? (
              <Text variant="small" tone="muted" className="w-full text-center">
                {message}
              </Text>
            ) : null}
          </View>
          {children}
          {actions.length > 0 && (
            <View className="mt-1 flex-row flex-wrap-reverse gap-3">
              {actions.map((action) => (
                <Button key={action.label} className="min-w-[45%] max-w-full grow" {...action} />
              ))}
            </View>
          )}
        </ScrollView>
      </View>
    </Overlay>
  );
}
