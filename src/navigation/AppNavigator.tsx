import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BookmarkDetailScreen } from '../screens/BookmarkDetailScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TranscriptionLanguageScreen } from '../screens/TranscriptionLanguageScreen';
import { TransferScreen } from '../screens/TransferScreen';
import { useIsDarkMode, usePalette } from '../theme';
import type { RouteParameters } from './types';

const Stack = createNativeStackNavigator<RouteParameters>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  title: 'Hearmark',
  // Limits the iOS back swipe to the edge, so that it never takes over a drag on a waveform.
  fullScreenGestureEnabled: false,
};

export function AppNavigator(): ReactElement {
  const { background } = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: useIsDarkMode(),
    colors: { ...DefaultTheme.colors, background },
  };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Player" component={PlayerScreen} />
        <Stack.Screen name="BookmarkDetail" component={BookmarkDetailScreen} />
        <Stack.Screen name="Transfer" component={TransferScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="TranscriptionLanguage" component={TranscriptionLanguageScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
