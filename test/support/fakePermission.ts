import type { PermissionGate } from '@/services/permission';

export class FakePermission implements PermissionGate {
  /** What the user answers, or has since chosen in Settings. */
  isAllowed = true;
  wasAsked = false;

  async read() {
    return { granted: this.wasAsked && this.isAllowed, canAskAgain: !this.wasAsked };
  }

  async ask() {
    this.wasAsked = true;
    return this.read();
  }
}
