import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { joinCaption } from '@/domain/text';
import { spacing } from '@/theme/layout';
import type { Recipe } from '@/types/recipe';
import { appearanceByCategory } from './categoryAppearance';

export function RecipeHeading({ recipe }: { recipe: Recipe }): ReactNode {
  const { label, icon, tone } = appearanceByCategory[recipe.category];
  return (
    <>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} size={60} />
        <View style={styles.text}>
          <Text role="heading" variant="subtitle">
            {recipe.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {joinCaption(label, recipe.surface)}
          </Text>
        </View>
      </View>
      <View style={styles.badges}>
        <Badge label="Checked for unsafe mixes" tone="success" icon="shield-check" />
        {recipe.avoid.map((name) => (
          <Badge key={name} label={`No ${name}`} tone="primary" />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
