import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import type { RecipeCategory } from '@/types/recipe';

export const appearanceByCategory: Record<RecipeCategory, { label: string; icon: IconName; tone: Tone }> = {
  glass: { label: 'Glass', icon: 'window-closed-variant', tone: 'primary' },
  bathroom: { label: 'Bathroom', icon: 'bathtub-outline', tone: 'accent' },
  kitchen: { label: 'Kitchen', icon: 'stove', tone: 'warning' },
  deodorizing: { label: 'Deodorizing', icon: 'leaf', tone: 'success' },
  floors: { label: 'Floors', icon: 'broom', tone: 'warning' },
  laundry: { label: 'Laundry', icon: 'washing-machine', tone: 'primary' },
  other: { label: 'Other', icon: 'dots-horizontal', tone: 'accent' },
};
