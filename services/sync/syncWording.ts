import type { TFunction } from 'i18next';
import type { SyncState } from './syncEngine';

export function describeSync(
  { settings, isRunning, unsent, problem }: SyncState,
  t: TFunction,
): string {
  if (!settings.isOn || problem === 'signedOut' || problem === 'accountChanged')
    return t('sync.off');
  if (isRunning) return t('sync.running');
  if (unsent > 0) return t('sync.waiting', { count: unsent });
  return settings.lastSyncAt === null
    ? t('sync.never')
    : t('sync.last', { value: new Date(settings.lastSyncAt) });
}
