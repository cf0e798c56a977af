import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '@/theme/layout';

/** Returns the padding that keeps the end of scrolling content clear of the home indicator. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return spacing.screen + (isAboveTabBar ? 0 : insets.bottom);
}
