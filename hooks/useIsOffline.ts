import { useEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';

/** A hint for banners. Only a failed request decides that the server is unreachable. */
export function useIsOffline(): boolean {
  const { connectivity } = useServices();
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => connectivity.addOfflineListener(setIsOffline), [connectivity]);
  return isOffline;
}
