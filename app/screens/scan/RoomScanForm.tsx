import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { useShowFailure } from '@/hooks/useShowFailure';
import { useStartScan } from '@/hooks/useStartScan';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { deleteTemporaryPhoto } from '@/store/photos/photoFiles';
import { createScan } from '@/store/scans/scanRecords';
import { updateSettings } from '@/store/settings';
import { RoomField } from './RoomField';
import { RoomPhotoField } from './RoomPhotoField';
import { TimeBudgetField } from './TimeBudgetField';

/** The room and time budget are stored in the settings, so they persist if the app restarts. */
export function RoomScanForm({ initialPhotoUri }: { initialPhotoUri?: string }): ReactNode {
  const dispatch = useAppDispatch();
  const startScan = useStartScan();
  const showFailure = useShowFailure();
  const roomName = useAppSelector((state) => state.settings.lastRoomName);
  const timeBudgetMin = useAppSelector((state) => state.settings.lastTimeBudgetMin);
  const [photoUri, setPhotoUri] = useState(initialPhotoUri);
  const [showsErrors, setShowsErrors] = useState(false);

  function replacePhoto(uri: string): void {
    if (photoUri) void dispatch(deleteTemporaryPhoto(photoUri));
    setPhotoUri(uri);
  }

  async function submitScan(): Promise<void> {
    setShowsErrors(!photoUri || !roomName);
    if (!photoUri || !roomName) return;
    const result = await dispatch(createScan({ roomName, timeBudgetMin, photoUri }));
    if (result.ok) {
      setPhotoUri(undefined);
      startScan(result.value);
    } else if (result.failure.kind !== 'cancelled') {
      showFailure(result.failure);
    }
  }

  return (
    <>
      <RoomPhotoField photoUri={photoUri} onChange={replacePhoto} />
      <RoomField value={roomName} onChange={(lastRoomName) => dispatch(updateSettings({ lastRoomName }))} />
      {showsErrors && !roomName && <FieldError message="Choose a room." />}
      <TimeBudgetField
        value={timeBudgetMin}
        onChange={(lastTimeBudgetMin) => void dispatch(updateSettings({ lastTimeBudgetMin }))}
      />
      {showsErrors && !photoUri && <FieldError message="Add a photo of the room first." />}
      <Button label="Make my checklist" icon="creation" onPress={submitScan} />
      <Text variant="caption" color="textMuted" isCentered>
        Your photo goes to our AI provider for this list only. We don’t store it.
      </Text>
    </>
  );
}
