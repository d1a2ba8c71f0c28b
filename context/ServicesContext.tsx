import { createContext, type ComponentType } from 'react';
import { useProvided } from '@/hooks/useProvided';
import type { Billing } from '@/services/billing';
import type { CameraViewProps } from '@/services/camera';
import type { Database } from '@/services/catalogue/database';
import type { Files } from '@/services/files';
import type { PermissionGate } from '@/services/permission';
import type { StoreEnvironment } from '@/services/records/recordStore';
import type { Reminders } from '@/services/reminders/reminders';
import type { Outlets } from '@/services/share/send';
import type { SyncStore } from '@/services/sync/syncStore';
import type { Wallet } from '@/services/wallet';

/** All that the app needs from the phone. The entry point hands it in. */
export interface Services extends StoreEnvironment, Outlets {
  appVersion: string | undefined;
  openDatabase(): Promise<Database>;
  /** The phone's languages, most preferred first. */
  readLanguageTags(): string[];
  openSettings(): void;
  hapticTick(): void;
  CameraView: ComponentType<CameraViewProps>;
  cameraPermission: PermissionGate;
  billing: Billing;
  reminders: Reminders;
  syncStore: SyncStore;
  onReconnect(listener: () => void): () => void;
  files: Files;
  wallet: Wallet;
}

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  return useProvided(ServicesContext, 'ServicesProvider');
}
