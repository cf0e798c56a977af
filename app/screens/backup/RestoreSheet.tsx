import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/context/ToastContext';
import type { Backup } from '@/domain/backup/backupSchema';
import { summarizeRecords } from '@/domain/backup/summarizeRecords';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useShowFailure } from '@/hooks/useShowFailure';
import { useAppDispatch } from '@/hooks/useStore';
import { restoreBackup } from '@/store/backup/restoreBackup';
import { RecordSummaryCard } from './RecordSummaryCard';

interface RestoreSheetProps {
  backup: Backup;
  onClose: () => void;
}

/** Shows what `backup` holds, and restores it when the user confirms. */
export function RestoreSheet({ backup, onClose }: RestoreSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showFailure = useShowFailure();

  const { runAction: confirmRestore, isRunning } = useExclusiveAction(async () => {
    const result = await dispatch(restoreBackup(backup));
    if (result.ok) showToast({ message: 'Backup restored.' });
    else showFailure(result.failure);
    onClose();
  });

  // The sheet stays open during the restore, so that no screen edits the records being replaced.
  function closeIfIdle(): void {
    if (!isRunning) onClose();
  }

  return (
    <BottomSheet
      title="Restore this backup?"
      onClose={closeIfIdle}
      footer={
        <>
          <Button label="Replace and restore" variant="danger" isBusy={isRunning} onPress={confirmRestore} />
          <Button label="Cancel" variant="text" isDisabled={isRunning} onPress={onClose} />
        </>
      }
    >
      <Text color="textMuted">Made on {format(backup.createdAt, 'EEEE d MMMM yyyy')}</Text>
      <RecordSummaryCard summary={summarizeRecords(backup.records)} />
      <Banner
        tone="warning"
        icon="swap-horizontal"
        title="This replaces what’s on this phone"
        message="Anything that isn’t in the backup is erased, along with its photos."
      />
    </BottomSheet>
  );
}
