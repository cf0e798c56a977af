import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import { recoverInterruptedCapture } from '@/store/photos/capturePhoto';

/** Returns to the form that opened the camera, after Android destroyed the app's activity behind it. */
export function usePhotoRecovery(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(recoverInterruptedCapture()).then((capture) => {
      if (!capture) return;
      const params = { segment: 'room', recoveredPhotoUri: capture.photoUri } as const;
      navigation.navigate('Tabs', { screen: 'Scan', params });
    });
  }, [dispatch, navigation]);
}
