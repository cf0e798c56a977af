import type { ReactNode } from 'react';
import { describeFailure } from '@/domain/describeFailure';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Failure } from '@/types/result';
import { Banner } from './Banner';

export function FailureBanner({ failure }: { failure: Failure }): ReactNode {
  const { title, message } = describeFailure(failure);
  useAnnouncement(title);
  return (
    <Banner
      tone={failure.kind === 'rejected' ? 'danger' : 'warning'}
      icon={failure.kind === 'connection' ? 'wifi-off' : 'alert-circle-outline'}
      title={title}
      message={message}
    />
  );
}
