import dayjs from 'dayjs';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { REMINDER_HOUR } from '@/constants/limits';
import type { Reminders } from '@/services/reminders/reminders';

const CHANNEL_ID = 'expiry';

/** A calendar trigger follows the phone's time zone, but only iOS has one. */
function triggerFor(day: string): NotificationTriggerInput {
  const time = dayjs(day).hour(REMINDER_HOUR);
  if (Platform.OS === 'android') {
    return { type: SchedulableTriggerInputTypes.DATE, date: time.toDate(), channelId: CHANNEL_ID };
  }
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: time.year(),
    month: time.month() + 1,
    day: time.date(),
    hour: REMINDER_HOUR,
    minute: 0,
  };
}

export function localReminders(channelName: string): Reminders {
  // Without a handler, nothing shows while the app is open.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function ensureChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: AndroidImportance.DEFAULT,
    });
  }

  return {
    permission: {
      read: getPermissionsAsync,
      // Android shows its prompt only once a channel exists.
      ask: () => ensureChannel().then(() => requestPermissionsAsync()),
    },

    async schedule({ id, day, title, body, cabinetId }) {
      // Scheduling itself succeeds without permission.
      if (!(await getPermissionsAsync()).granted) return null;
      await ensureChannel();
      return scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: cabinetId ? { cabinetId } : {} },
        trigger: triggerFor(day),
      });
    },

    cancel: cancelScheduledNotificationAsync,

    async scheduledIds() {
      return (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    },

    onOpen(listener) {
      function report(response: NotificationResponse) {
        // Otherwise the next listener would be told of the same tap.
        clearLastNotificationResponse();
        const cabinetId = response.notification.request.content.data?.cabinetId;
        listener(typeof cabinetId === 'string' ? cabinetId : null);
      }

      const tapAtStart = getLastNotificationResponse();
      if (tapAtStart) report(tapAtStart);
      const subscription = addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}
