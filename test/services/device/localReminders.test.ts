import { localReminders } from '@/services/device/localReminders';
import {
  firingTimes,
  setNotificationHandler,
  tapNotification,
} from '@/test/support/doubles/expoNotifications';

jest.mock('expo-notifications', () =>
  jest.requireActual('@/test/support/doubles/expoNotifications'),
);

const REMINDER = {
  id: 'expiry-2027-10-31',
  day: '2027-10-31',
  title: 'Title',
  body: 'Body',
  cabinetId: 'c1',
};

async function withOneScheduled() {
  const reminders = localReminders('Expiry');
  await reminders.permission.ask();
  await reminders.schedule(REMINDER);
  return reminders;
}

test('a reminder on the day that the clocks go back fires at 09:00 local', async () => {
  await withOneScheduled();

  expect(firingTimes()).toEqual(['2027-10-31T08:00:00.000Z']);
});

test('without permission, scheduling gives null', async () => {
  expect(await localReminders('Expiry').schedule(REMINDER)).toBeNull();
});

test('scheduling again replaces the earlier request', async () => {
  const reminders = await withOneScheduled();

  await reminders.schedule(REMINDER);

  expect(await reminders.scheduledIds()).toEqual([REMINDER.id]);
});

test('a cancelled reminder never fires', async () => {
  const reminders = await withOneScheduled();

  await reminders.cancel(REMINDER.id);

  expect(firingTimes()).toEqual([]);
});

test('a tap while the app runs reports the cabinet', async () => {
  const listener = jest.fn();
  (await withOneScheduled()).onOpen(listener);

  tapNotification(REMINDER.id);

  expect(listener).toHaveBeenCalledWith('c1');
});

test('the tap that started the app is reported once', async () => {
  const reminders = await withOneScheduled();
  const listener = jest.fn();
  tapNotification(REMINDER.id);

  reminders.onOpen(listener);
  reminders.onOpen(listener);

  expect(listener.mock.calls).toEqual([['c1']]);
});

test('a reminder shows while the app is open', async () => {
  localReminders('Expiry');

  const [{ handleNotification }] = setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});
