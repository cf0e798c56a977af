import { createStylesHook } from '@/theme/createStylesHook';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_FRAMED_WINDOW_WIDTH = 600;
const phoneInsets = { top: 47, bottom: 34, left: 0, right: 0 };

/** In a wide window, shows the app at a phone's size and with its safe-area insets. */
export function PhoneFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const windowInsets = useSafeAreaInsets();
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH;

  return (
    <View style={[styles.fill, isFramed && styles.window]}>
      <View style={[styles.fill, isFramed && styles.phone]}>
        <SafeAreaInsetsContext value={isFramed ? phoneInsets : windowInsets}>
          {children}
        </SafeAreaInsetsContext>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1, overflow: 'hidden' },
  window: { alignItems: 'center', justifyContent: 'center', padding: 12, backgroundColor: colors.border },
  phone: { width: 390, maxHeight: 844, borderRadius: 44, boxShadow: `0 0 0 6px ${colors.text}` },
}));
