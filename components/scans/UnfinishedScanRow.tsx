import { useState, type ReactNode } from 'react';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { formatTimeBudget } from '@/domain/scans/timeBudget';
import { joinCaption } from '@/domain/text';
import { useScanAction } from '@/hooks/useScanAction';
import { useStartScan } from '@/hooks/useStartScan';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { deleteScan } from '@/store/scans/scanRecords';
import type { ScanWithRoom } from '@/types/scan';

/** A pending or failed scan, with the action that can finish it. */
export function UnfinishedScanRow({ scan }: { scan: ScanWithRoom }): ReactNode {
  const dispatch = useAppDispatch();
  const startScan = useStartScan();
  const action = useScanAction(scan);
  const isRunning = useAppSelector((state) => state.scanRequests[scan.id]?.isRunning);
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const thumbnail = <StoredPhoto fileName={scan.photoUri} size={44} />;

  if (isRunning) {
    return (
      <ListRow
        title={scan.roomName}
        caption="Making your checklist…"
        leading={thumbnail}
        onPress={() => startScan(scan.id)}
      />
    );
  }

  return (
    <>
      <ListRow
        title={scan.roomName}
        caption={scan.errorText ?? joinCaption('Waiting to send', formatTimeBudget(scan.timeBudgetMin))}
        leading={thumbnail}
        control={
          <Button
            label={action.label}
            accessibilityLabel={`${action.label}: ${scan.roomName}`}
            variant="secondary"
            isCompact
            onPress={action.onPress}
          />
        }
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet
          title={scan.roomName}
          items={[
            action,
            {
              label: 'Delete scan',
              icon: 'trash-can-outline',
              tone: 'danger',
              onPress: () => setOpenSheet('delete'),
            },
          ]}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this scan?"
          message="Its photo is removed from this phone."
          confirmLabel="Delete scan"
          onConfirm={() => dispatch(deleteScan(scan.id))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
