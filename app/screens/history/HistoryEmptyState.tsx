import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { HistoryFilter } from '@/types/history';

const contentByFilter = {
  all: {
    illustration: 'checklist',
    title: 'Nothing here yet',
    message: 'Rooms you scan and product checks you save are kept here.',
    actionLabel: 'Scan a room',
    segment: 'room',
  },
  rooms: {
    illustration: 'camera',
    title: 'No scans yet',
    message: 'Each room you scan is kept here with its checklist.',
    actionLabel: 'Scan a room',
    segment: 'room',
  },
  products: {
    illustration: 'bottle',
    title: 'No saved products yet',
    message: 'Save a safety result to read it again, even offline.',
    actionLabel: 'Check a product',
    segment: 'product',
  },
} as const;

export function HistoryEmptyState({ filter }: { filter: HistoryFilter }): ReactNode {
  const navigation = useNavigation();
  const { actionLabel, segment, ...content } = contentByFilter[filter];

  function openScanTab(): void {
    navigation.navigate('Tabs', { screen: 'Scan', params: { segment } }, { pop: true });
  }

  return <EmptyState {...content} action={{ label: actionLabel, onPress: openScanTab }} />;
}
