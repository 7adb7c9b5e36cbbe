import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  findFocusedRoute,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { CoveredContext } from '../context/CoveredContext';
import { linkFollowed, selectWaitingPath } from '../features/Links/linkSlice';
import { useAccountSetup } from '../features/Profile/useAccountSetup';
import { useIsWide } from '../hooks/useIsWide';
import { linking, stateForPath } from './linking';
import { routeNamed, stackRoutes, tabRoutes } from './routes';
import { screensOf } from './screensOf';
import { TABS } from './sections';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { tabsByName } from './tabsByName';
import { useContainerProps } from './useContainerProps';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

/** A browser keeps the other tabs on the page, where the Tab key would still reach them. */
function TabScene({ children }) {
  return <View className={`flex-1 ${useIsFocused() ? '' : 'web:invisible'}`}>{children}</View>;
}

function Tabs() {
  const isWide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    >
      {screensOf(Tab.Screen, tabRoutes)}
    </Tab.Navigator>
  );
}

function useWaitingLink(navigation, isReady) {
  const dispatch = useDispatch();
  const path = useSelector(selectWaitingPath);
  useEffect(() => {
    if (!isReady || !path) return;
    dispatch(linkFollowed());
    const state = stateForPath(path);
    if (!state) return;
    const { name, params } = findFocusedRoute(state);
    navigation.navigate(name, params);
  }, [dispatch, navigation, isReady, path]);
}

/** The signed-in app: one stack over the tabs, beside the sidebar on wide windows. */
export function MainNavigator() {
  const isWide = useIsWide();
  const isCovered = useContext(CoveredContext);
  const navigation = useNavigationContainerRef();
  const [screenName, setScreenName] = useState(null);
  const noteScreen = () => setScreenName(navigation.getCurrentRoute().name);

  useAccountSetup();
  useWaitingLink(navigation, screenName !== null && !isCovered);

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      onReady={noteScreen}
      onStateChange={noteScreen}
      {...useContainerProps()}
    >
      <View className="flex-1 flex-row">
        {isWide && (
          <Sidebar
            currentSection={routeNamed(screenName)?.section}
            onOpen={(screen) => navigation.navigate(screen, undefined, { pop: true })}
          />
        )}
        <View className="flex-1">
          <Stack.Navigator UNSTABLE_router={tabsByName}>
            <Stack.Screen name={TABS} component={Tabs} options={{ headerShown: false }} />
            {screensOf(Stack.Screen, stackRoutes)}
          </Stack.Navigator>
        </View>
      </View>
    </NavigationContainer>
  );
}
