import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, spacing } from '@/theme/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DRAG_DELAY_MS = 80;

interface DragHandleProps {
  itemTitle: string;
  onDragStart: () => void;
  onMoveUp?: () => void;
  onMoveDown?: () => void;
}

/** Starts a drag, and gives screen readers actions that move the row instead. */
export function DragHandle({ itemTitle, onDragStart, onMoveUp, onMoveDown }: DragHandleProps): ReactNode {
  const actions = [
    { name: 'moveUp', label: 'Move up', onPerform: onMoveUp },
    { name: 'moveDown', label: 'Move down', onPerform: onMoveDown },
  ].filter((action) => action.onPerform);

  return (
    <Touchable
      aria-label={`Reorder ${itemTitle}`}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find((action) => action.name === nativeEvent.actionName)?.onPerform?.()
      }
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={onDragStart}
      style={styles.handle}
    >
      <Icon name="drag-vertical" color="controlBorder" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: size.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
