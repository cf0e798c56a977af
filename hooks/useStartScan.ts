import { useNavigation } from '@react-navigation/native';
import { sendScan } from '@/store/scans/sendScan';
import { useAppDispatch } from './useStore';

/** Returns a function that sends a saved scan and shows its progress. */
export function useStartScan(): (scanId: string) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return (scanId) => {
    void dispatch(sendScan(scanId));
    navigation.navigate('ScanProgress', { scanId });
  };
}
