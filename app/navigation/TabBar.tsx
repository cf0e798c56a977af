import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/layout';
import type { TabParamList } from '@/types/navigation';

const tabs: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Today', icon: 'white-balance-sunny' },
  { name: 'Scan', icon: 'camera-outline' },
  { name: 'Plan', icon: 'calendar-blank-outline' },
  { name: 'Recipes', icon: 'flask-outline' },
  { name: 'Profile', icon: 'account-circle-outline' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {tabs.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.indicator, isSelected && styles.selected]}>
              <Icon name={icon} color={color} size={24} />
            </View>
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.2}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  selected: { backgroundColor: colors.primarySurface },
}));
