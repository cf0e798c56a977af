import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function AdviceRow({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="primary" />
      <Text>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
