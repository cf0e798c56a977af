import type { ReactNode } from 'react';
import { useCurrentPause } from '@/app/screens/pause/useCurrentPause';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { formatFullDate } from '@/domain/calendar/describeDate';
import { useEndPauseMutation } from '@/store/pauses/pauseEndpoints';

export function PauseBanner(): ReactNode {
  const pause = useCurrentPause();
  const [endPause] = useEndPauseMutation();
  if (!pause) return null;

  return (
    <Banner
      tone="accent"
      icon="pause-circle-outline"
      title={`Paused until ${formatFullDate(pause.endDate)}`}
      message="No reminders, and your streak is safe."
    >
      <Button label="End pause" variant="outline" isCompact onPress={() => endPause()} />
    </Banner>
  );
}
