import { useShowToast } from '@/context/ToastContext';
import { useStartRoutineMutation } from '@/store/routines/routineEndpoints';
import type { IsoDate } from '@/types/calendar';
import { usePushChecklist } from './usePushChecklist';

/** Returns a function that opens or starts a routine's run for today, or for `earliestDate` if that is later. */
export function useOpenRoutine(): (routineId: string, earliestDate?: IsoDate) => Promise<void> {
  const pushChecklist = usePushChecklist();
  const showToast = useShowToast();
  const [startRoutine] = useStartRoutineMutation();

  return async (routineId, earliestDate) => {
    const { data: checklistId } = await startRoutine({ routineId, earliestDate });
    if (checklistId) pushChecklist(checklistId);
    if (checklistId === null) showToast({ message: 'That routine was deleted.' });
  };
}
