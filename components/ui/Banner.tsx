import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, type Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons, rendered under the text. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, children }: BannerProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Surface`];
  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={styles.row}>
        <Icon name={icon} color={tone} />
        <View style={styles.text}>
          <Text variant="label" color={tone}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color={tone}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
