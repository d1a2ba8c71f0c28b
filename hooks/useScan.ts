import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import type { MedicineSummary } from '@/services/catalogue/medicine';
import { lookUpScan } from '@/services/catalogue/scan';
import type { Box } from '@/utils/packCode';
import { useLookup } from './useLookup';

export type OnPackFound = (medicine: MedicineSummary, box: Box) => void;

/** Looks up one payload at a time, and reports a single match once. */
export function useScan(onFound: OnPackFound) {
  const { hapticTick } = useServices();
  const [payload, setPayload] = useState<string | null>(null);
  const load = useLookup(lookUpScan, payload);
  const result = payload !== null && load.status === 'ready' ? load.value : null;
  // The camera can call back many times before the next render.
  const isListening = useRef(true);

  const report = useEffectEvent((medicine: MedicineSummary, box: Box) => {
    hapticTick();
    onFound(medicine, box);
  });
  useEffect(() => {
    if (result?.medicines.length === 0) isListening.current = true;
    if (result?.medicines.length === 1) report(result.medicines[0], result.box);
  }, [result]);

  return {
    load,
    result,
    /** Stays while the next payload is looked up, so that its notice does not flicker. */
    problem: load.value?.problem,
    read(next: string) {
      if (!isListening.current || next === payload) return;
      isListening.current = false;
      setPayload(next);
    },
    reset() {
      isListening.current = true;
      setPayload(null);
    },
  };
}
