import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useScanAction } from '@/hooks/useScanAction';
import type { ScanWithRoom } from '@/types/scan';

export function ScanRetryButton({ scan }: { scan: ScanWithRoom }): ReactNode {
  return <Button {...useScanAction(scan)} variant="primaryOnNavy" />;
}
