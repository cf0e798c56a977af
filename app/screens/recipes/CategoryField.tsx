import { useField } from 'formik';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RECIPE_CATEGORIES } from '@/domain/recipes/categories';
import { createStylesHook } from '@/theme/createStylesHook';
import { radius, spacing } from '@/theme/layout';
import type { RecipeCategory } from '@/types/recipe';
import { appearanceByCategory } from './categoryAppearance';

const LABEL = 'What needs cleaning?';

/** Below this window width, the longest label fits a column only beside a smaller icon. */
const MIN_REGULAR_WIDTH = 360;

export function CategoryField(): ReactNode {
  const styles = useStyles();
  const [{ value }, , { setValue }] = useField<RecipeCategory>('category');
  const iconSize = useWindowDimensions().width < MIN_REGULAR_WIDTH ? 28 : 40;

  return (
    <View style={styles.field}>
      <Text variant="rowTitle">{LABEL}</Text>
      <View role="radiogroup" aria-label={LABEL} style={styles.grid}>
        {RECIPE_CATEGORIES.map((category) => {
          const { label, icon, tone } = appearanceByCategory[category];
          const isSelected = category === value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => void setValue(category)}
              style={styles.tile}
            >
              {isSelected && <View style={styles.selectionRing} />}
              <IconTile icon={icon} tone={tone} size={iconSize} />
              <Text variant="label">{label}</Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    // Two columns, or one where large text does not fit in half the width.
    minWidth: '47%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 7,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectionRing: {
    position: 'absolute',
    inset: -1,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
