import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivePrompt } from '@/app/session/ActivePrompt';
import { SessionEffects } from '@/app/session/SessionEffects';
import { ToastView } from '@/components/ui/ToastView';
import { OverlayProvider } from '@/context/OverlayContext';
import { useServices } from '@/context/ServicesContext';
import { useAppSelector } from '@/hooks/useStore';
import { darkColors, lightColors, useIsDarkMode, type Colors } from '@/theme/colors';
import { StackNavigator } from './StackNavigator';

function createNavigationTheme(base: Theme, { primary, background, surface, text, border }: Colors): Theme {
  return { ...base, colors: { ...base.colors, primary, background, card: surface, text, border } };
}

const lightTheme = createNavigationTheme(DefaultTheme, lightColors);
const darkTheme = createNavigationTheme(DarkTheme, darkColors);

export function AppNavigation(): ReactNode {
  const { splashScreen } = useServices();
  const isDarkMode = useIsDarkMode();
  const phase = useAppSelector((state) => state.session.phase);
  if (phase === 'starting') return null;

  return (
    <NavigationContainer theme={isDarkMode ? darkTheme : lightTheme} onReady={splashScreen.hide}>
      <OverlayProvider>
        <StackNavigator />
        {phase === 'signedIn' && <SessionEffects />}
        <ActivePrompt />
      </OverlayProvider>
      <ToastView />
    </NavigationContainer>
  );
}
