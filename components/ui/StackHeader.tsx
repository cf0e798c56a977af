import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  isOnNavy?: boolean;
  actions?: ReactNode;
}

/** The header of a pushed screen, with a back button. */
export function StackHeader({ title, isOnNavy, actions }: StackHeaderProps): ReactNode {
  const navigation = useNavigation();
  const color = isOnNavy ? 'onHeader' : 'text';
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label="Back" color={color} onPress={navigation.goBack} />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="heading" color={color} numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
});
