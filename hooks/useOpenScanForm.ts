import { useNavigation } from '@react-navigation/native';
import { updateSettings } from '@/store/settings';
import type { TimeBudget } from '@/types/scan';
import { useAppDispatch } from './useStore';

/** Returns a function that opens the Scan tab with a room, and optionally a time budget, selected. */
export function useOpenScanForm(): (selection: { roomName: string; timeBudgetMin?: TimeBudget }) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return ({ roomName, timeBudgetMin }) => {
    void dispatch(
      updateSettings({ lastRoomName: roomName, ...(timeBudgetMin && { lastTimeBudgetMin: timeBudgetMin }) }),
    );
    navigation.navigate('Tabs', { screen: 'Scan', params: { segment: 'room' } }, { pop: true });
  };
}
