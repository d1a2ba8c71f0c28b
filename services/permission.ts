export interface Permission {
  granted: boolean;
  /** When false, only the phone's Settings can grant it. */
  canAskAgain: boolean;
}

export interface PermissionGate {
  read(): Promise<Permission>;
  ask(): Promise<Permission>;
}
