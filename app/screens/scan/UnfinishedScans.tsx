import type { ReactNode } from 'react';
import { PendingScansBanner } from '@/components/scans/PendingScansBanner';
import { UnfinishedScanRow } from '@/components/scans/UnfinishedScanRow';
import { ListCard } from '@/components/ui/ListCard';
import { useListUnfinishedScansQuery } from '@/store/scans/scanEndpoints';

export function UnfinishedScans(): ReactNode {
  const { data: scans = [] } = useListUnfinishedScansQuery();
  if (scans.length === 0) return null;
  return (
    <>
      <PendingScansBanner />
      <ListCard>
        {scans.map((scan) => (
          <UnfinishedScanRow key={scan.id} scan={scan} />
        ))}
      </ListCard>
    </>
  );
}
