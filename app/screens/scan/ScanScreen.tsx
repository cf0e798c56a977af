import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProductCheckForm } from '@/app/screens/productCheck/ProductCheckForm';
import { Button } from '@/components/ui/Button';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import type { TabParamList } from '@/types/navigation';
import { RoomScanForm } from './RoomScanForm';
import { UnfinishedScans } from './UnfinishedScans';

const segmentOptions = [
  { value: 'room', label: 'Room' },
  { value: 'product', label: 'Product' },
] as const;

export function ScanScreen({
  navigation: tabNavigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Scan'>): ReactNode {
  const navigation = useNavigation();
  const { segment = 'room', recoveredPhotoUri, recoveredDraft } = route.params ?? {};
  const isRoomSelected = segment === 'room';

  const header = (
    <TabHeader
      title="Scan"
      actions={
        <>
          <Button label="Rooms" variant="outline" isCompact onPress={() => navigation.navigate('Rooms')} />
          <Button
            label="History"
            icon="history"
            variant="outline"
            isCompact
            onPress={() => navigation.navigate('History')}
          />
        </>
      }
    >
      <SegmentedControl
        options={segmentOptions}
        value={segment}
        onChange={(value) => tabNavigation.setParams({ segment: value, recoveredPhotoUri: undefined })}
      />
    </TabHeader>
  );

  // Both forms stay mounted, so that switching segments loses no input.
  return (
    <ScreenFrame header={header}>
      <View style={isRoomSelected ? styles.visible : styles.hidden}>
        <ScrollContent>
          <UnfinishedScans />
          <RoomScanForm initialPhotoUri={isRoomSelected ? recoveredPhotoUri : undefined} />
        </ScrollContent>
      </View>
      <View style={isRoomSelected ? styles.hidden : styles.visible}>
        <ScrollContent>
          <ProductCheckForm
            initialDraft={recoveredDraft}
            initialPhotoUri={isRoomSelected ? undefined : recoveredPhotoUri}
          />
        </ScrollContent>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
