import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import routes from '../screens/Auth/routes';
import { screensOf } from './screensOf';
import { useContainerProps } from './useContainerProps';

const Stack = createNativeStackNavigator();

/** It leaves the browser's address alone, so a link still leads to its screen after sign-in. */
export function AuthNavigator() {
  return (
    <NavigationContainer {...useContainerProps()}>
      <Stack.Navigator>{screensOf(Stack.Screen, routes)}</Stack.Navigator>
    </NavigationContainer>
  );
}
