import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
  /** Not interactive. A pressable row without `trailing` or `control` shows a chevron. */
  trailing?: ReactNode;
  /** A button or switch, outside the row's own touch target. */
  control?: ReactNode;
  onPress?: () => void;
  /** Rendered under the caption. */
  children?: ReactNode;
}

export function ListRow({
  title,
  caption,
  leading,
  trailing,
  control,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && !control && <Icon name="chevron-right" color="textMuted" />)}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  content: {
    flexGrow: 1,
    // A control that would leave the text less than this wraps under it.
    flexBasis: '67.5%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  control: { paddingVertical: spacing.sm },
  text: { flex: 1, gap: 1 },
});
