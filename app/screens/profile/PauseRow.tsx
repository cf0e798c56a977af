import { useState, type ReactNode } from 'react';
import { PauseSheet } from '@/app/screens/pause/PauseSheet';
import { useCurrentPause } from '@/app/screens/pause/useCurrentPause';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { formatFullDate } from '@/domain/calendar/describeDate';

export function PauseRow(): ReactNode {
  const pause = useCurrentPause();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        title={pause ? 'Paused' : 'Pause'}
        caption={pause ? `Until ${formatFullDate(pause.endDate)}` : 'For illness or a holiday'}
        leading={<IconTile icon="pause" tone="accent" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PauseSheet currentPause={pause} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
