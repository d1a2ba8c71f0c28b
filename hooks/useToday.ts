import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { toDay } from '@/utils/expiry';
import { useAppState } from './useAppState';

/** Today as YYYY-MM-DD, kept right past midnight and when the app comes back. */
export function useToday(): string {
  const { now } = useServices();
  const [today, setToday] = useState(() => toDay(now()));

  useAppState('active', () => setToday(toDay(now())));
  useEffect(() => {
    const justAfterMidnight = dayjs(today).add(1, 'day').add(1, 'second');
    const timer = setTimeout(() => setToday(toDay(now())), justAfterMidnight.diff(now()));
    return () => clearTimeout(timer);
  }, [now, today]);

  return today;
}
