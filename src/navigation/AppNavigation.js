import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';

import { COLORS } from '@/constants/theme';

import { AppEffects } from './effects/AppEffects';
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
    screens: { CreatePhoto: 'create', Viewer: 'comics/:comicId([0-9a-f-]{36})' },
  },
};

export function AppNavigation() {
  const [isReady, setIsReady] = useState(false);
  const isRestoringQueries = useIsRestoring();
  if (isRestoringQueries) return null;

  function handleReady() {
    setIsReady(true);
    SplashScreen.hide();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={THEME} linking={LINKING} onReady={handleReady}>
      <RootNavigator />
      {isReady && <AppEffects />}
    </NavigationContainer>
  );
}
