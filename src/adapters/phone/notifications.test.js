import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

function tapOn(data) {
  const trigger = Platform.select({ ios: { payload: data }, android: { remoteMessage: { data } } });
  return { notification: { request: { content: { data: null }, trigger } } };
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j reads as %s', async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await createNotifications().permission()).toBe(permission);
});

test("registering gives the platform's own token, and makes Android's channel", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });
  expect(await createNotifications().register()).toEqual({ token: 'abc', platform: Platform.OS });
  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channels).toEqual(Platform.select({ ios: [], android: ['faxes'] }));
});

test('the push that started the app, and later taps, each name their fax', () => {
  const first = { faxId: 'first', direction: 'in' };
  const second = { faxId: 'second', direction: 'out' };
  const onTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(tapOn(first));
  createNotifications().watchTaps(onTap);

  const [report] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  report(tapOn({}));
  report(tapOn(second));

  expect(onTap.mock.calls).toEqual([[first], [second]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
