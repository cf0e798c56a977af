import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/layout';

interface ScreenIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Opens an account screen with what it is for. */
export function ScreenIntro({ icon, tone, title, message }: ScreenIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} size={64} />
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
      </View>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
