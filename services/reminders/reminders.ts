import type { PermissionGate } from '@/services/permission';

/** One notification, at 09:00 local on its day, for all of that day's items. */
export interface Reminder {
  /** Scheduling the same id again replaces the earlier request. */
  id: string;
  day: string;
  title: string;
  body: string;
  /** What a tap opens. Null when its items are in several cabinets. */
  cabinetId: string | null;
}

export interface Reminders {
  permission: PermissionGate;
  /** Resolves to the notifId, or to null when permission is denied. */
  schedule(reminder: Reminder): Promise<string | null>;
  cancel(notifId: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Reports taps, including the one that started the app. */
  onOpen(listener: (cabinetId: string | null) => void): () => void;
}
