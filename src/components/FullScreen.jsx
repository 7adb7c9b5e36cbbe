import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { TitleBar } from './frames/Headers';
import { Overlay } from './Overlay';

/** A charcoal layer over the whole window, for looking closely at pages. */
export function FullScreen({ title, left, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay visible label={title} onClose={onClose}>
      <View
        className="flex-1 bg-chrome"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <TitleBar
          title={title}
          tone="onChrome"
          left={left}
          right={<IconButton icon="close" label={t('close')} tone="onChrome" onPress={onClose} />}
        />
        {children}
      </View>
    </Overlay>
  );
}
