import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Stat {
  /** Undefined while loading. */
  value: string | undefined;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

/** A row of figures on a navy background. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactNode {
  const styles = useStyles();
  const minWidth = `${80 / stats.length}%` as const;
  return (
    <View style={styles.row}>
      {stats.map(({ value = '–', label, icon, iconColor }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.tile, { minWidth }]}
        >
          {icon && <Icon name={icon} color={iconColor} size={28} />}
          <View>
            <Text variant="subtitle" color="onHeader">
              {value}
            </Text>
            <Text variant="caption" color="onHeaderMuted">
              {label}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.headerSurface,
  },
}));
