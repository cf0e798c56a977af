import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ChecklistRing } from '@/components/checklists/ChecklistRing';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { UnfinishedScanRow } from '@/components/scans/UnfinishedScanRow';
import { Badge } from '@/components/ui/Badge';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { describeScan } from '@/domain/history/describeScan';
import { joinCaption } from '@/domain/text';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { deleteScan } from '@/store/scans/scanRecords';
import { size } from '@/theme/layout';
import type { ChecklistWithTasks } from '@/types/checklist';
import type { ScanHistoryEntry } from '@/types/history';
import { DeleteButton } from './DeleteButton';
import { ScanPhotoSheet } from './ScanPhotoSheet';

interface ScanHistoryRowProps {
  scan: ScanHistoryEntry;
  dateCaption?: string;
  isEditing: boolean;
}

function ChecklistProgress({ checklist }: { checklist: ChecklistWithTasks }): ReactNode {
  return checklist.completedAt ? (
    <Badge label="Done" tone="success" />
  ) : (
    <ChecklistRing tasks={checklist.tasks} />
  );
}

export function ScanHistoryRow({ scan, dateCaption, isEditing }: ScanHistoryRowProps): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isRunning = useAppSelector((state) => state.scanRequests[scan.id]?.isRunning);
  const [openSheet, setOpenSheet] = useState<'photo' | 'delete' | null>(null);
  const { checklist } = scan;
  const isDeletable = isEditing && !isRunning;
  const confirmDeletion = () => setOpenSheet('delete');
  const closeSheet = () => setOpenSheet(null);

  function openScan(): void {
    if (checklist) navigation.navigate('Checklist', { checklistId: checklist.id });
    else setOpenSheet('photo');
  }

  if (scan.status !== 'done' && !isDeletable) return <UnfinishedScanRow scan={scan} />;

  return (
    <>
      <ListRow
        title={scan.roomName}
        caption={joinCaption(dateCaption, describeScan(scan))}
        leading={<StoredPhoto fileName={scan.photoUri} size={size.touchTarget} />}
        trailing={checklist && !isDeletable ? <ChecklistProgress checklist={checklist} /> : undefined}
        control={isDeletable && <DeleteButton itemName={scan.roomName} onPress={confirmDeletion} />}
        onPress={scan.status === 'done' ? openScan : undefined}
      />
      {openSheet === 'photo' && (
        <ScanPhotoSheet scan={scan} onDelete={confirmDeletion} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this scan?"
          message={
            checklist
              ? 'Its photos are removed from this phone. You keep the checklist and your points.'
              : 'Its photos are removed from this phone.'
          }
          confirmLabel="Delete scan"
          onConfirm={() => dispatch(deleteScan(scan.id))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
