import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/theme/colors';

export interface ScreenFrameProps {
  /** `hero` has a navy status bar and header, above a `Hero`; `navy` is navy throughout. */
  variant?: 'plain' | 'hero' | 'navy';
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays under the content; usually an `ActionBar`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A separate component, so that a focus change does not render the screen. */
function FocusedStatusBar({ isOnNavy }: { isOnNavy: boolean }): ReactNode {
  return useIsFocused() ? <StatusBar style={isOnNavy ? 'light' : 'auto'} /> : null;
}

/** The background, status bar and top inset of a screen whose content is its own scroller. */
export function ScreenFrame({ variant = 'plain', header, footer, children }: ScreenFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isTopNavy = variant !== 'plain';

  return (
    <View style={[styles.fill, { backgroundColor: variant === 'navy' ? colors.header : colors.background }]}>
      <FocusedStatusBar isOnNavy={isTopNavy} />
      <View
        style={{ paddingTop: insets.top, backgroundColor: isTopNavy ? colors.header : colors.background }}
      >
        {header}
      </View>
      <View style={styles.fill}>{children}</View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
