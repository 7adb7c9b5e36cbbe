import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';

const WIDTHS = { narrow: 'max-w-[760px]', wide: 'max-w-[1200px]', full: '' };

const WidthContext = createContext('narrow');

/** The classes that line content up with its frame's header: its gutters and greatest width. */
export function useColumn() {
  const width = useContext(WidthContext);
  return `w-full self-center ${WIDTHS[width]} ${useIsWide() ? 'px-10' : 'px-4'}`;
}

/** The ground of a screen. It shrinks to stay above the keyboard. */
export function Page({ ground = 'bg-canvas', width = 'narrow', children }) {
  return (
    <WidthContext value={width}>
      <View role="main" className={`flex-1 ${ground}`}>
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
      </View>
    </WidthContext>
  );
}

/** Scrolling content above a pinned `footer`. With `scroll={false}` the content gets the bare area. */
export function FrameBody({ scroll = true, scrollRef, aboveTabBar = false, footer, children }) {
  const column = useColumn();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  // In a tall window the footer follows short content instead of sinking out of sight of it.
  const flexGrow = isWide && footer ? 0 : 1;
  return (
    <View className="flex-1" style={{ paddingBottom: aboveTabBar ? 0 : insets.bottom }}>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          style={{ flexGrow }}
          contentContainerClassName={`grow gap-3 py-4 ${column}`}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {footer ? <View className={`gap-3 pb-4 pt-2 ${column}`}>{footer}</View> : null}
    </View>
  );
}
