import { Button } from '@/components/ui/Button';
import type { Services } from '@/services/services';
import { readStoredSession } from '@/store/session/storedSession';
import { useEffect, useState, type ReactNode } from 'react';
import { loadSampleData } from '@/dev/sampleData/loadSampleData';

export function SampleDataButton({ services }: { services: Services }): ReactNode {
  const [userId, setUserId] = useState<string>();

  useEffect(() => {
    readStoredSession(services.keyValueStore).then(
      (session) => setUserId(session?.user.id),
      services.logError,
    );
  }, [services]);

  return (
    <Button
      label={userId ? 'Replace my records with sample data' : 'Sign in to load sample data'}
      isDisabled={!userId}
      onPress={() => userId && loadSampleData(services, userId)}
    />
  );
}
