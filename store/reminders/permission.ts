import type { PermissionStatus } from '@/services/device/notifier';
import { databaseApi } from '@/store/databaseApi';
import { updateSettings } from '@/store/settings';
import type { AppThunk, ThunkExtra } from '@/store/types';

const permissionApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    getNotificationPermission: build.query<PermissionStatus, void>({
      async queryFn(_argument, api) {
        // RTK Query types it as unknown.
        const { services } = api.extra as ThunkExtra;
        const status = await services.notifier.getPermissionStatus().catch(services.logError);
        return { data: status ?? 'requestable' };
      },
    }),
  }),
});

export const { useGetNotificationPermissionQuery } = permissionApi;

/** Shows the system's prompt, if reminders are on and the system still allows asking. It never rejects. */
export function requestReminderPermission(): AppThunk {
  return async (dispatch, getState, { services }) => {
    if (!getState().settings.remindersOn) return;
    const status = await services.notifier.requestPermission().catch(services.logError);
    if (status)
      await dispatch(permissionApi.util.upsertQueryData('getNotificationPermission', undefined, status));
  };
}

export function setRemindersOn(remindersOn: boolean): AppThunk {
  return async (dispatch) => {
    await dispatch(updateSettings({ remindersOn }));
    await dispatch(requestReminderPermission());
  };
}
