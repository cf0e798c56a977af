import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const reminder = {
  id: 'reminder-1',
  timestamp: 1_800_000_000_000,
  date: '2027-01-15',
  title: 'Bathroom',
  body: '3 tasks',
  routineId: 'routine-1',
};
const reminderData = { routineId: 'routine-1', date: '2027-01-15' };
const expectedChannelIds = Platform.OS === 'android' ? ['reminders'] : [];

function buildResponse(data: unknown) {
  return { notification: { request: { content: { data } } } };
}

function getChannelIds() {
  return Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
}

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (permissions, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permissions);

    expect(await createNotifier().getPermissionStatus()).toBe(expected);
  });

  it('is requested when Android 13 reports denied before asking', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain: true,
    });
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: true });

    expect(await createNotifier().requestPermission()).toBe('granted');
  });

  it('is not requested when canAskAgain is false', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    await createNotifier().requestPermission();

    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is requested after the Android channel exists', async () => {
    let channelIds;
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelIds = getChannelIds();
      return { granted: true };
    });

    await createNotifier().requestPermission();

    expect(channelIds).toEqual(expectedChannelIds);
  });
});

describe('scheduling', () => {
  it('uses the reminder’s id and a date trigger with the channel', async () => {
    await createNotifier().scheduleNotification(reminder);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: { title: 'Bathroom', body: '3 tasks', sound: true, data: reminderData },
      trigger: { type: 'date', date: reminder.timestamp, channelId: 'reminders' },
    });
  });

  it('creates the Android channel once', async () => {
    const notifier = createNotifier();

    await notifier.scheduleNotification(reminder);
    await notifier.scheduleNotification(reminder);

    expect(getChannelIds()).toEqual(expectedChannelIds);
  });

  it('lists the identifier and text of each pending request', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'reminder-1', content: { title: 'Bathroom', body: null } },
    ]);

    expect(await createNotifier().listScheduledNotifications()).toEqual([
      { id: 'reminder-1', title: 'Bathroom', body: '' },
    ]);
  });

  it('clears pending and delivered notifications', async () => {
    await createNotifier().clearNotifications();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('presents a notification in the foreground with a banner and sound', async () => {
    await createNotifier().scheduleNotification(reminder);

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });
});

describe('taps', () => {
  it('reports and clears the response that launched the app', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse(reminderData));

    createNotifier().addTapListener(listener);

    expect(listener.mock.calls).toEqual([['routine-1', '2027-01-15']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it.each([
    [reminderData, ['routine-1', '2027-01-15']],
    [{}, [null]],
    [null, [null]],
  ])('reports a response with data %j as %j', (data, expectedArguments) => {
    const listener = jest.fn();
    createNotifier().addTapListener(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(buildResponse(data));

    expect(listener.mock.calls).toEqual([expectedArguments]);
  });
});
