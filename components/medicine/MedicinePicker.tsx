import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Scanner } from '@/components/scanner/Scanner';
import { QueryControls } from '@/components/search/QueryControls';
import { SearchResults } from '@/components/search/SearchResults';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import type { OnPackFound } from '@/hooks/useScan';
import { useTypedQuery } from '@/hooks/useTypedQuery';

export type PickMethod = 'search' | 'scan';

interface MedicinePickerProps {
  method: PickMethod;
  onPick: OnPackFound;
  onClose: () => void;
}

/** Takes over its route until a pack has been searched for or scanned. */
export function MedicinePicker({ method, onPick, onClose }: MedicinePickerProps) {
  const { t } = useTranslation();
  const { query, setQuery, queryToRun } = useTypedQuery();
  const [isScanning, setIsScanning] = useState(method === 'scan');
  // Going back, by button or by swipe, closes the picker and not the screen that opened it.
  usePreventRemove(true, onClose);

  if (isScanning) return <Scanner onFound={onPick} onClose={onClose} />;
  return (
    <Screen
      title={t('search.pickTitle')}
      leading={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      pinned={
        <QueryControls
          query={query}
          onChange={setQuery}
          onScan={() => setIsScanning(true)}
          autoFocus
        />
      }
    >
      {queryToRun ? (
        <SearchResults
          query={queryToRun}
          onChange={setQuery}
          onOpen={(medicine) => onPick(medicine, { expiry: null, lot: null })}
        />
      ) : (
        <StateView icon="search" title={t('search.pickHint')} />
      )}
    </Screen>
  );
}
