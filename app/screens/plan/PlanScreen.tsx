import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function PlanScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Plan" />}>
      <EmptyState illustration="calendar" title="Nothing planned" message="Your week is clear." />
    </Screen>
  );
}
