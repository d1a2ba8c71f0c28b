import type { PermissionGate } from '@/services/permission';
import type { Reminder, Reminders } from '@/services/reminders/reminders';

const CAPACITY = 64;

/** Records reminders without firing them. Like iOS, it silently drops any past the 64th. */
export class MemoryReminders implements Reminders {
  readonly scheduled = new Map<string, Reminder>();
  tap: (cabinetId: string | null) => void = () => {};

  constructor(readonly permission: PermissionGate) {}

  async schedule(reminder: Reminder) {
    if (!(await this.permission.read()).granted) return null;
    if (this.scheduled.has(reminder.id) || this.scheduled.size < CAPACITY)
      this.scheduled.set(reminder.id, reminder);
    return reminder.id;
  }

  async cancel(notifId: string) {
    this.scheduled.delete(notifId);
  }

  async scheduledIds() {
    return [...this.scheduled.keys()];
  }

  onOpen(listener: (cabinetId: string | null) => void) {
    this.tap = listener;
    return () => {
      this.tap = () => {};
    };
  }
}
