import { useContext } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmOutlet } from '../context/ConfirmContext';
import { CoveredContext } from '../context/CoveredContext';
import { useTheme } from '../context/ThemeContext';
import { IosModal } from './IosModal';
import { ThemeScope } from './ThemeScope';

const Layer = Platform.OS === 'ios' ? IosModal : Modal;

/** A modal layer over a scrim. Escape, Android's back button and a tap outside call `onClose`. */
export function Overlay({ visible, label, onClose, onDismiss, className = '', style, children }) {
  const { scheme } = useTheme();
  const isCovered = useContext(CoveredContext);
  return (
    <Layer
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // On the web, typing during a fade would go to the dialog beneath.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={label}
      visible={visible && !isCovered}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <GestureHandlerRootView>
        <ThemeScope scheme={scheme}>
          <View
            className="absolute inset-0 bg-ink/60"
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose?.()}
          />
          <KeyboardAvoidingView behavior="padding" style={styles.layer}>
            <View className={className} style={[styles.layer, style]}>
              {children}
            </View>
          </KeyboardAvoidingView>
          {visible && <ConfirmOutlet />}
        </ThemeScope>
      </GestureHandlerRootView>
    </Layer>
  );
}

// "box-none" lets a tap beside the content reach the scrim, and has no class.
const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
