import type { ReactNode } from 'react';
import { createStylesHook } from '@/theme/createStylesHook';
import { size, spacing } from '@/theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  avatar?: ReactNode;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role,
  isSelected,
  icon,
  avatar,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected, !!avatar && styles.withAvatar]}
    >
      {avatar}
      {icon && <Icon name={icon} color={color} size={18} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={isSelected ? color : 'textMuted'} size={16} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minWidth: size.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: size.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  withAvatar: { paddingLeft: 7 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
