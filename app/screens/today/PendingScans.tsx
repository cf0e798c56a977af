import type { ReactNode } from 'react';
import { UnfinishedScanRow } from '@/components/scans/UnfinishedScanRow';
import { ListSection } from '@/components/ui/ListSection';
import { useListUnfinishedScansQuery } from '@/store/scans/scanEndpoints';

export function PendingScans(): ReactNode {
  const { data: scans = [] } = useListUnfinishedScansQuery();
  const pendingScans = scans.filter((scan) => scan.status === 'pending');

  return (
    <ListSection title="Scans to finish">
      {pendingScans.map((scan) => (
        <UnfinishedScanRow key={scan.id} scan={scan} />
      ))}
    </ListSection>
  );
}
