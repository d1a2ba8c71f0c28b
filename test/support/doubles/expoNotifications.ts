import { Platform } from 'react-native';

interface Request {
  identifier: string;
  content: { data?: object };
  trigger: { type?: string; channelId?: string; date: Date } & Record<
    'year' | 'month' | 'day' | 'hour' | 'minute',
    number
  >;
}

export const { SchedulableTriggerInputTypes } = jest.requireActual(
  'expo-notifications/build/Notifications.types',
);
export const { AndroidImportance } = jest.requireActual(
  'expo-notifications/build/NotificationChannelManager.types',
);

function freshSystem() {
  return {
    isGranted: false,
    channels: new Set<string>(),
    pending: new Map<string, Request>(),
    lastResponse: null as object | null,
    onResponse: (_response: object) => {},
  };
}

export const system = freshSystem();
beforeEach(() => void Object.assign(system, freshSystem()));

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = async (id: string) => system.channels.add(id);
export const getPermissionsAsync = async () => ({ granted: system.isGranted, canAskAgain: true });
export const getAllScheduledNotificationsAsync = async () => [...system.pending.values()];
export const cancelScheduledNotificationAsync = async (id: string) => system.pending.delete(id);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);

/** Android shows no prompt until a channel exists. */
export async function requestPermissionsAsync() {
  system.isGranted = Platform.OS === 'ios' || system.channels.size > 0;
  return getPermissionsAsync();
}

/** Does not check permission. */
export async function scheduleNotificationAsync(request: Request) {
  const { type, channelId = '' } = request.trigger;
  if (Platform.OS === 'android' && (type === 'calendar' || !system.channels.has(channelId))) {
    throw new Error('Android needs a date trigger on a channel');
  }
  system.pending.set(request.identifier, request);
  return request.identifier;
}

export function addNotificationResponseReceivedListener(listener: (response: object) => void) {
  system.onResponse = listener;
  return { remove: () => (system.onResponse = () => {}) };
}

export function tapNotification(id: string): void {
  system.lastResponse = { notification: { request: system.pending.get(id) } };
  system.onResponse(system.lastResponse);
}

/** A trigger with no type fires at once. */
export function firingTimes(): string[] {
  return Array.from(system.pending.values(), ({ trigger }) => {
    const { type, date, year, month, day, hour, minute } = trigger;
    if (type === 'calendar') return new Date(year, month - 1, day, hour, minute).toISOString();
    return (type === 'date' ? date : new Date()).toISOString();
  });
}
