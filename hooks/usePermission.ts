import { useCallback, useEffect, useState } from 'react';
import type { Permission, PermissionGate } from '@/services/permission';
import { useAppState } from './useAppState';

const REFUSED: Permission = { granted: false, canAskAgain: false };

/** Read again on each return to the app, since the user may have been to Settings. */
export function usePermission(gate: PermissionGate, atFirst: keyof PermissionGate) {
  const [permission, setPermission] = useState<Permission | null>(null);
  const update = useCallback(
    (how: keyof PermissionGate) => gate[how]().then(setPermission, () => setPermission(REFUSED)),
    [gate],
  );

  useEffect(() => void update(atFirst), [update, atFirst]);
  useAppState('active', () => void update('read'));

  return { permission, ask: useCallback(() => update('ask'), [update]) };
}
