import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import type { Rating } from '@/types/safety';

export const appearanceByRating: Record<Rating, { tone: Tone; icon: IconName }> = {
  safe: { tone: 'success', icon: 'check-circle' },
  caution: { tone: 'warning', icon: 'alert' },
  avoid: { tone: 'danger', icon: 'close-octagon' },
};
