import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FavouriteCard } from '@/components/favourites/FavouriteCard';
import { LabelChips } from '@/components/favourites/LabelChips';
import { LabelWarnings } from '@/components/favourites/LabelWarnings';
import { ShareLabelButton } from '@/components/share/ShareLabelButton';
import { CorruptRecordsNotice } from '@/components/shell/CorruptRecordsNotice';
import { UserDataGate } from '@/components/shell/UserDataGate';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useStarredMedicines } from '@/hooks/useStarredMedicines';

export default function FavouritesTab() {
  const { t } = useTranslation();
  const router = useRouter();
  const { load, all, lists } = useStarredMedicines();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = lists.find(({ id }) => id === selectedId);

  const empty = (
    <StateView
      icon="star-o"
      title={t('favourites.empty')}
      hint={t(selected ? 'favourites.emptyLabelHint' : 'favourites.emptyHint')}
    />
  );

  return (
    <Screen
      title={t('tabs.favourites')}
      leading={null}
      actions={
        <>
          {selected && selected.medicines.length > 0 && <ShareLabelButton list={selected} />}
          <IconButton
            icon="tags"
            label={t('favourites.manageLabels')}
            onPress={() => router.push('/labels')}
          />
        </>
      }
      pinned={<LabelChips lists={lists} selectedId={selected?.id} onSelect={setSelectedId} />}
    >
      <UserDataGate>
        <List
          key={selected?.id}
          items={selected?.medicines ?? all}
          keyOf={({ aic }) => aic}
          renderItem={(medicine) => (
            <FavouriteCard medicine={medicine} labels={lists} shownUnder={selected} />
          )}
          header={
            <>
              <CorruptRecordsNotice />
              {selected && <LabelWarnings list={selected} />}
            </>
          }
          empty={load.status === 'ready' ? empty : <LoadState load={load} />}
        />
      </UserDataGate>
    </Screen>
  );
}
