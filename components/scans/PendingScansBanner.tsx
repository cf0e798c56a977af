import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useListUnfinishedScansQuery } from '@/store/scans/scanEndpoints';

/** Shows while the phone is offline with a scan waiting. */
export function PendingScansBanner(): ReactNode {
  const isOffline = useIsOffline();
  const { data: scans = [] } = useListUnfinishedScansQuery();
  if (!isOffline || !scans.some((scan) => scan.status === 'pending')) return null;
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      title="Needs a connection"
      message="Your scan is saved. Retry when you’re back online."
    />
  );
}
