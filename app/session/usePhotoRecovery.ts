import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch } from '@/hooks/useStore';
import { recoverInterruptedCapture } from '@/store/photos/capturePhoto';
import { saveAfterPhoto } from '@/store/scans/scanRecords';

/** Returns to the screen that opened the camera, after Android destroyed the app's activity behind it. */
export function usePhotoRecovery(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(recoverInterruptedCapture()).then((capture) => {
      if (!capture) return;
      const { request, photoUri } = capture;
      if (request.purpose === 'after') {
        if (photoUri) void dispatch(saveAfterPhoto(request.scanId, photoUri));
        navigation.navigate('Summary', { checklistId: request.checklistId });
      } else {
        const segment = request.purpose === 'label' ? 'product' : 'room';
        const recoveredDraft = request.purpose === 'label' ? request.draft : undefined;
        navigation.navigate('Tabs', {
          screen: 'Scan',
          params: { segment, recoveredPhotoUri: photoUri, recoveredDraft },
        });
      }
    });
  }, [dispatch, navigation]);
}
