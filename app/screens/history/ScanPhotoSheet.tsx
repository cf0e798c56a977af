import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Text } from '@/components/ui/Text';
import { useOpenScanForm } from '@/hooks/useOpenScanForm';
import { radius } from '@/theme/layout';
import type { ScanWithRoom } from '@/types/scan';

interface ScanPhotoSheetProps {
  scan: ScanWithRoom;
  onDelete: () => void;
  onClose: () => void;
}

/** Shows a scan whose checklist was deleted. */
export function ScanPhotoSheet({ scan, onDelete, onClose }: ScanPhotoSheetProps): ReactNode {
  const openScanForm = useOpenScanForm();

  function scanRoomAgain(): void {
    onClose();
    openScanForm(scan);
  }

  const footer = (
    <ButtonRow>
      <Button label="Delete scan" variant="danger" onPress={onDelete} />
      <Button label="Scan again" icon="camera-outline" onPress={scanRoomAgain} />
    </ButtonRow>
  );

  return (
    <BottomSheet title={scan.roomName} footer={footer} onClose={onClose}>
      <Text color="textMuted">This scan’s checklist was deleted. Scan the room again for a new one.</Text>
      <StoredPhoto fileName={scan.photoUri} style={styles.photo} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3, borderRadius: radius.card } });
