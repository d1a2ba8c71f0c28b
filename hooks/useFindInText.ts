import { useMemo, useState } from 'react';
import { SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import { finderOf } from '@/utils/findInText';
import { useDebounced } from './useDebounced';

// One letter would mark a tenth of the text.
const MIN_NEEDLE_LENGTH = 2;

export function useFindInText(paragraphs: string[], initialText: () => string) {
  const [text, setText] = useState(initialText);
  const settled = useDebounced(text, SEARCH_DEBOUNCE_MS).trim();
  const needle = settled.length < MIN_NEEDLE_LENGTH ? '' : settled;
  const [step, setStep] = useState({ needle, position: 0 });

  const findIn = useMemo(() => finderOf(needle), [needle]);
  const hits = useMemo(
    () =>
      paragraphs.flatMap((content, paragraph) =>
        findIn(content).map(({ start }) => ({ paragraph, start })),
      ),
    [paragraphs, findIn],
  );
  const position = step.needle === needle ? step.position : 0;

  return {
    text,
    setText,
    findIn,
    isSearching: needle !== '',
    total: hits.length,
    position,
    current: hits.at(position),
    move: (by: 1 | -1) =>
      setStep({ needle, position: (position + by + hits.length) % hits.length }),
  };
}

export type FindInText = ReturnType<typeof useFindInText>;
