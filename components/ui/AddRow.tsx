import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The row at the end of a card that adds an item to it. */
export function AddRow({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon name="plus" color="primary" size={26} />
      <Text variant="rowTitle" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
