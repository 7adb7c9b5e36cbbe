import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ConfirmProvider, CrashBoundary, Mark, ThemeScope, Toaster } from '../components';
import { FONTS } from '../configs/fonts';
import { usePorts } from '../context/PortsContext';
import { selectAppearance } from '../features/Appearance/appearanceSlice';
import { selectIsSessionKnown, selectUid } from '../features/Session/sessionSlice';
import { SessionGate } from '../screens/Security/SessionGate';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

/** Carries on from the native splash screen. */
function Splash() {
  return (
    <View className="flex-1 items-center justify-center bg-chrome">
      <Mark size={128} onChrome />
    </View>
  );
}

function Navigator() {
  const uid = useSelector(selectUid);
  if (!uid) return <AuthNavigator />;
  return (
    <ConfirmProvider key={uid}>
      <SessionGate>
        <MainNavigator />
      </SessionGate>
    </ConfirmProvider>
  );
}

export function Root() {
  const { crashes } = usePorts();
  const [hasFonts, fontError] = useFonts(FONTS);
  const isSessionKnown = useSelector(selectIsSessionKnown);
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const isReady = (hasFonts || fontError) && isSessionKnown && appearance;

  return (
    <ThemeScope scheme={isDark ? 'dark' : 'light'}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <CrashBoundary onCrash={crashes.report}>{isReady ? <Navigator /> : <Splash />}</CrashBoundary>
      <Toaster />
    </ThemeScope>
  );
}
