import { deleteScan } from '@/store/scans/scanRecords';
import type { ScanWithRoom } from '@/types/scan';
import { useOpenScanForm } from './useOpenScanForm';
import { useStartScan } from './useStartScan';
import { useAppDispatch } from './useStore';

interface ScanAction {
  label: string;
  icon: 'camera-outline' | 'refresh';
  onPress: () => void;
}

/** Returns the action that can finish a pending or failed scan. */
export function useScanAction(scan: ScanWithRoom): ScanAction {
  const dispatch = useAppDispatch();
  const startScan = useStartScan();
  const openScanForm = useOpenScanForm();

  function replacePhoto(): void {
    openScanForm(scan);
    void dispatch(deleteScan(scan.id));
  }

  if (scan.needsNewPhoto) return { label: 'New photo', icon: 'camera-outline', onPress: replacePhoto };
  return {
    label: scan.status === 'failed' ? 'Try again' : 'Retry',
    icon: 'refresh',
    onPress: () => startScan(scan.id),
  };
}
