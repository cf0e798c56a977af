import { isAnyOf, isRejectedWithValue, type UnknownAction } from '@reduxjs/toolkit';
import { useActionListener } from '@/hooks/useActionListener';
import { useShowFailure } from '@/hooks/useShowFailure';
import { databaseApi } from '@/store/databaseApi';
import { reportSettingsFailure } from '@/store/settings';

function isFailedMutation(action: UnknownAction): action is UnknownAction {
  return isRejectedWithValue(action) && action.type.startsWith(`${databaseApi.reducerPath}/executeMutation`);
}

const isFailedWrite = isAnyOf(isFailedMutation, reportSettingsFailure);

/** Reports every failed write, so that screens need no error handling for their mutations. */
export function useStorageFailureToast(): void {
  const showFailure = useShowFailure();
  useActionListener(isFailedWrite, () => showFailure({ kind: 'storage' }));
}
