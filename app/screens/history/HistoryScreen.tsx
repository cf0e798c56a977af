import { useMemo, useState, type ReactNode } from 'react';
import { PendingScansBanner } from '@/components/scans/PendingScansBanner';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { useServices } from '@/context/ServicesContext';
import { groupByDate } from '@/domain/history/groupByDate';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { useListHistoryInfiniteQuery } from '@/store/history/historyEndpoints';
import type { HistoryFilter } from '@/types/history';
import { HistoryEmptyState } from './HistoryEmptyState';
import { ProductHistoryRow } from './ProductHistoryRow';
import { ScanHistoryRow } from './ScanHistoryRow';

const filterOptions = [
  { value: 'all', label: 'All' },
  { value: 'rooms', label: 'Rooms' },
  { value: 'products', label: 'Products' },
] as const;

export function HistoryScreen(): ReactNode {
  const today = useToday();
  const dayStartHour = useAppSelector((state) => state.settings.dayStartHour);
  const firstWeekday = useServices().locale.getFirstWeekday();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [isEditing, setIsEditing] = useState(false);
  const query = useListHistoryInfiniteQuery(filter);
  // After a page fails to load, the pages before it would look like the complete history.
  const pages = query.isError ? undefined : query.currentData?.pages;
  const sections = useMemo(
    () => groupByDate(pages?.flat() ?? [], { today, dayStartHour, firstWeekday }),
    [pages, today, dayStartHour, firstWeekday],
  );

  const editButton = sections.length > 0 && (
    <Button
      label={isEditing ? 'Done' : 'Edit'}
      variant="text"
      isCompact
      onPress={() => setIsEditing(!isEditing)}
    />
  );

  return (
    <ScreenFrame header={<StackHeader title="History" actions={editButton} />}>
      <CardList
        header={
          <>
            <PendingScansBanner />
            <SegmentedControl options={filterOptions} value={filter} onChange={setFilter} />
          </>
        }
        sections={sections}
        renderRow={(entry) =>
          entry.kind === 'scan' ? (
            <ScanHistoryRow scan={entry} dateCaption={entry.dateCaption} isEditing={isEditing} />
          ) : (
            <ProductHistoryRow check={entry} dateCaption={entry.dateCaption} isEditing={isEditing} />
          )
        }
        emptyState={pages ? <HistoryEmptyState filter={filter} /> : <QueryPlaceholder query={query} />}
        onEndReached={pages && query.hasNextPage ? () => void query.fetchNextPage() : undefined}
      />
    </ScreenFrame>
  );
}
