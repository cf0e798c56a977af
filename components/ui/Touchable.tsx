import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/theme/layout';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a minimum height, and pressed and disabled feedback. */
export function Touchable({ role = 'button', style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      // iOS has no trait for a tab, so VoiceOver would announce no role.
      aria-valuetext={role === 'tab' && Platform.OS === 'ios' ? 'tab' : undefined}
      disabled={disabled}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: size.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
