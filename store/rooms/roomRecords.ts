import { isSameName } from '@/domain/text';
import { isSaved } from '@/store/isSaved';
import { deletePhotos } from '@/store/photos/photoFiles';
import { updateSettings } from '@/store/settings';
import type { AppThunk } from '@/store/types';
import type { Room } from '@/types/scan';
import { roomApi } from './roomEndpoints';

/** Without this, the scan form would offer `previousName` as a new room. */
function replaceRememberedName(previousName: string, lastRoomName: string): AppThunk {
  return async (dispatch, getState) => {
    if (isSameName(getState().settings.lastRoomName, previousName))
      await dispatch(updateSettings({ lastRoomName }));
  };
}

/** Resolves to whether the name was saved. */
export function renameRoom(room: Room, name: string): AppThunk<boolean> {
  return async (dispatch) => {
    const wasSaved = await isSaved(
      dispatch(roomApi.endpoints.renameRoomRecord.initiate({ id: room.id, name })),
    );
    if (wasSaved) await dispatch(replaceRememberedName(room.name, name));
    return wasSaved;
  };
}

/** Deletes a room with its scans and photos. Resolves to whether it was deleted. */
export function deleteRoom(room: Room): AppThunk<boolean> {
  return async (dispatch) => {
    const { data: fileNames } = await dispatch(roomApi.endpoints.deleteRoomRecord.initiate(room.id));
    if (!fileNames) return false;
    await dispatch(replaceRememberedName(room.name, ''));
    await dispatch(deletePhotos(fileNames));
    return true;
  };
}
