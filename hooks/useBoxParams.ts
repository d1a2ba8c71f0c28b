import { useLocalSearchParams } from 'expo-router';
import { MAX_LOT_LENGTH } from '@/constants/limits';
import { isExpiry } from '@/utils/expiry';
import type { Box } from '@/utils/packCode';

export function toBoxParams({ expiry, lot }: Box) {
  return { ...(expiry && { expiry }), ...(lot && { lot }) };
}

/** The scanned box that the route carries. A link can carry anything, so it is checked. */
export function useBoxParams(): Box {
  const { expiry, lot } = useLocalSearchParams();
  return {
    expiry: typeof expiry === 'string' && isExpiry(expiry) ? expiry : null,
    lot: typeof lot === 'string' && lot.length <= MAX_LOT_LENGTH ? lot : null,
  };
}
