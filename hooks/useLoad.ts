import { useEffect, useMemo, useState } from 'react';

/** While loading, `value` is the previous answer, for screens that would otherwise flicker. */
export type Load<Value> =
  | { status: 'loading'; value: Value | undefined }
  | { status: 'failed'; value: undefined; retry: () => void }
  | { status: 'ready'; value: Value };

type Loader<Value> = () => Promise<Value>;

/** Runs `loader` whenever it changes, or waits while it is null. A late answer is dropped. */
export function useLoad<Value>(loader: Loader<Value> | null): Load<Value> {
  const [answer, setAnswer] = useState<{ loader: Loader<Value>; load: Load<Value> }>();

  useEffect(() => {
    let isCurrent = true;

    async function run(current: Loader<Value>) {
      const retry = () => {
        setAnswer(undefined);
        void run(current);
      };
      const load = await current().then<Load<Value>, Load<Value>>(
        (value) => ({ status: 'ready', value }),
        () => ({ status: 'failed', value: undefined, retry }),
      );
      if (isCurrent) setAnswer({ loader: current, load });
    }

    if (loader) void run(loader);
    return () => {
      isCurrent = false;
    };
  }, [loader]);

  return useMemo(
    () =>
      answer?.loader === loader ? answer.load : { status: 'loading', value: answer?.load.value },
    [answer, loader],
  );
}
