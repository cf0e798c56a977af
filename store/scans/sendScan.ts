import { describeFailure } from '@/domain/describeFailure';
import { createFailure, createSuccess } from '@/domain/result';
import { fitTasksToBudget } from '@/domain/scans/fitTasksToBudget';
import { getScan } from '@/storage/scans';
import { requestAiResult } from '@/store/ai/requestAiResult';
import type { AppThunk } from '@/store/types';
import type { TaskContent } from '@/types/checklist';
import type { Failure, Result } from '@/types/result';
import { scanApi } from './scanEndpoints';
import { finishScanRequest, startScanRequest } from './scanRequestsSlice';

function requestTasks(scanId: string): AppThunk<Result<TaskContent[]>> {
  return async (dispatch, _getState, { getAccountStorage }) => {
    const { databaseQueue, photoDirectory, signal } = getAccountStorage();
    const scan = await databaseQueue.runQuery((database) => getScan(database, scanId));
    const imageBase64 = scan && (await photoDirectory.readPhotoAsBase64(scan.photoUri));
    if (signal.aborted) return createFailure({ kind: 'cancelled' });
    if (!imageBase64) return createFailure({ kind: 'photoMissing' });

    const { roomName, timeBudgetMin } = scan;
    return dispatch(
      requestAiResult({
        sendRequest: (apiClient, context) =>
          apiClient.scanRoom({ imageBase64, timeBudgetMin, roomName }, context),
        checkOutput: (output) => {
          if (!output.isRoomVisible) return createFailure({ kind: 'noRoom' });
          const tasks = fitTasksToBudget(output.tasks, timeBudgetMin);
          return tasks.length > 0 ? createSuccess(tasks) : createFailure({ kind: 'invalidOutput' });
        },
      }),
    );
  };
}

/** A temporary failure, such as a lost connection, leaves the scan as it is. */
function recordFailure(scanId: string, failure: Failure): AppThunk {
  return async (dispatch) => {
    const needsNewPhoto = ['noRoom', 'photoMissing', 'rejected'].includes(failure.kind);
    if (!needsNewPhoto && failure.kind !== 'invalidOutput') return;
    const errorText = describeFailure(failure).title;
    await dispatch(scanApi.endpoints.markScanFailed.initiate({ scanId, errorText, needsNewPhoto }));
  };
}

function createChecklistFromScan(scanId: string): AppThunk<Result<string>> {
  return async (dispatch, _getState, { getAccountStorage }) => {
    const { databaseQueue, signal } = getAccountStorage();
    const result = await dispatch(requestTasks(scanId));
    // The user can delete the scan or its room while the request is in flight.
    if (signal.aborted || !(await databaseQueue.runQuery((database) => getScan(database, scanId)))) {
      return createFailure({ kind: 'cancelled' });
    }
    if (!result.ok) {
      await dispatch(recordFailure(scanId, result.failure));
      return result;
    }
    const completion = dispatch(scanApi.endpoints.completeScan.initiate({ scanId, tasks: result.value }));
    return createSuccess(await completion.unwrap());
  };
}

/** Sends a saved scan, unless it is already in flight. The outcome goes to `state.scanRequests`. */
export function sendScan(scanId: string): AppThunk {
  return async (dispatch, getState, { services, getAccountStorage }) => {
    const previousRequest = getState().scanRequests[scanId];
    if (previousRequest?.isRunning || previousRequest?.result.ok) return;
    const { signal } = getAccountStorage();
    dispatch(startScanRequest(scanId));
    const result = await dispatch(createChecklistFromScan(scanId)).catch((error: unknown) => {
      services.logError(error);
      return createFailure({ kind: 'storage' });
    });
    if (!signal.aborted) dispatch(finishScanRequest({ scanId, result }));
  };
}
