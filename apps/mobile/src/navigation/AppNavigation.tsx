import { palettes } from '@project-documentation/design-tokens';
import { DefaultTheme, NavigationContainer, useNavigationContainerRef, type Theme } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useSessionState } from '../runtime/hooks';
import { useThemeName, type ThemeName } from '../ui';
import { AuthNavigator } from './AuthNavigator';
import { RootNavigator } from './RootNavigator';
import { useAppLinks } from './use-app-links';

function buildNavigationTheme(themeName: ThemeName): Theme {
  const { primary, background, surface, text, border, danger } = palettes[themeName];
  const colors = { primary, background, card: surface, text, border, notification: danger };
  return { ...DefaultTheme, dark: themeName === 'dark', colors };
}

export function AppNavigation(): ReactNode {
  const themeName = useThemeName();
  const theme = useMemo(() => buildNavigationTheme(themeName), [themeName]);
  const { account } = useSessionState();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const navigator = account ? 'root' : 'auth';
  useAppLinks(isReady ? navigator : null, (action) => navigationRef.dispatch(action));

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      {account ? <RootNavigator key={account.userId} /> : <AuthNavigator />}
    </NavigationContainer>
  );
}
