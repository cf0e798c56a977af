import { useNavigation } from '@react-navigation/native';
import { useShowToast } from '@/context/ToastContext';
import { useStartRoutineMutation } from '@/store/routines/routineEndpoints';

/** Returns a function that opens today's run of a routine, and starts one when there is none. */
export function useOpenRoutine(): (routineId: string) => Promise<void> {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [startRoutine] = useStartRoutineMutation();

  return async (routineId) => {
    const { data: checklistId } = await startRoutine(routineId);
    if (checklistId) navigation.navigate('Checklist', { checklistId });
    if (checklistId === null) showToast({ message: 'That routine was deleted.' });
  };
}
