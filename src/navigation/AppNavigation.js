import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';

import { COLORS } from '@/constants/theme';

import { navigationRef } from './navigation-ref';
import { RootNavigator } from './RootNavigator';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: COLORS.primary, background: COLORS.background },
};

const LINKING = {
  prefixes: [createURL('/'), 'panelkin://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { CreatePhoto: 'create', Viewer: 'comics/:comicId' },
  },
};

export function AppNavigation() {
  const isRestoringQueries = useIsRestoring();
  if (isRestoringQueries) return null;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={LINKING}
      onReady={() => SplashScreen.hide()}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
