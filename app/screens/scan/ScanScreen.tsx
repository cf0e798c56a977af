import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import type { TabParamList } from '@/types/navigation';
import { RoomScanForm } from './RoomScanForm';
import { UnfinishedScans } from './UnfinishedScans';

export function ScanScreen({ route }: BottomTabScreenProps<TabParamList, 'Scan'>): ReactNode {
  return (
    <Screen header={<TabHeader title="Scan" />}>
      <UnfinishedScans />
      <RoomScanForm initialPhotoUri={route.params?.recoveredPhotoUri} />
    </Screen>
  );
}
