import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { useShowToast } from '@/context/ToastContext';
import { describeFailure } from '@/domain/describeFailure';
import { useActionListener } from '@/hooks/useActionListener';
import { usePushChecklist } from '@/hooks/usePushChecklist';
import { finishScanRequest } from '@/store/scans/scanRequestsSlice';

/** Reports the outcome of a scan whose progress screen the user has left. */
export function useScanResultToast(): void {
  const navigation = useNavigation();
  const container = use(NavigationContainerRefContext);
  const pushChecklist = usePushChecklist();
  const showToast = useShowToast();

  useActionListener(finishScanRequest.match, ({ payload: { scanId, result } }) => {
    const routeParams = container?.getCurrentRoute()?.params ?? {};
    if ('scanId' in routeParams && routeParams.scanId === scanId) return;

    if (result.ok) {
      showToast({
        message: 'Your checklist is ready.',
        action: {
          label: 'Open',
          onPress: () => pushChecklist(result.value),
        },
      });
    } else if (result.failure.kind !== 'cancelled') {
      showToast({
        message: describeFailure(result.failure).title,
        action: { label: 'View scan', onPress: () => navigation.navigate('ScanProgress', { scanId }) },
      });
    }
  });
}
