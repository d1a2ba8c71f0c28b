import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicinePicker, type PickMethod } from '@/components/medicine/MedicinePicker';
import { ShareButton } from '@/components/share/ShareButton';
import { GradientHeading } from '@/components/ui/GradientHeading';
import { GradientScreen } from '@/components/ui/GradientScreen';
import { List } from '@/components/ui/List';
import { ManageButtons } from '@/components/ui/ManageButtons';
import { StateView } from '@/components/ui/StateView';
import { Wrap } from '@/components/ui/Wrap';
import { useCabinets } from '@/context/CabinetsContext';
import { toBoxParams } from '@/hooks/useBoxParams';
import { useGoBack } from '@/hooks/useGoBack';
import { useScrolledTitle } from '@/hooks/useScrolledTitle';
import { useToday } from '@/hooks/useToday';
import type { Cabinet } from '@/services/cabinets/items';
import { cabinetPrintout } from '@/services/share/cabinetPrintout';
import { AddItemButton } from './AddItemButton';
import { CabinetStats } from './CabinetStats';
import { ItemCard } from './ItemCard';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { RemindersOffNotice } from './RemindersOffNotice';

interface CabinetPageProps {
  cabinet: Cabinet;
}

export function CabinetPage({ cabinet }: CabinetPageProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const today = useToday();
  const { editor, isEditable } = useCabinets();
  const { id, name, items } = cabinet;
  const { barTitle, onScroll } = useScrolledTitle(name);
  const [picking, setPicking] = useState<PickMethod>();

  function openForm(params: object) {
    setPicking(undefined);
    router.push({ pathname: '/item/new', params: { cabinetId: id, ...params } });
  }

  function leaveThenDelete() {
    goBack();
    return editor.deleteCabinet(id);
  }

  if (picking) {
    return (
      <MedicinePicker
        method={picking}
        onPick={({ aic }, box) => openForm({ aic, ...toBoxParams(box) })}
        onClose={() => setPicking(undefined)}
      />
    );
  }
  return (
    <GradientScreen
      title={barTitle}
      actions={
        <>
          {isEditable && (
            <ManageButtons
              look="onHeader"
              name={name}
              consequence={t('cabinets.deleteText')}
              onRename={(typed) => editor.nameCabinet(id, typed)}
              onDelete={leaveThenDelete}
            />
          )}
          <ShareButton
            look="onHeader"
            parts={[]}
            compose={(catalogue) => cabinetPrintout(catalogue, cabinet, today, t)}
          />
        </>
      }
    >
      <List
        items={items}
        keyOf={({ item }) => item.id}
        renderItem={(dated) => <ItemCard dated={dated} />}
        onScroll={onScroll}
        header={
          <>
            <GradientHeading title={name}>
              <Wrap>
                {isEditable && (
                  <AddItemButton
                    cabinetId={id}
                    onChoose={(method) => (method === 'custom' ? openForm({}) : setPicking(method))}
                  />
                )}
              </Wrap>
            </GradientHeading>
            <ReadOnlyNotice />
            <RemindersOffNotice />
            <CabinetStats cabinet={cabinet} />
          </>
        }
        empty={
          <StateView
            icon="medkit"
            title={t(isEditable ? 'cabinets.emptyCabinet' : 'cabinets.nothingHere')}
          />
        }
      />
    </GradientScreen>
  );
}
