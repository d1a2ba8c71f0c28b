import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedPage } from '@/components/store/LockedPage';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useCabinets } from '@/context/CabinetsContext';
import { useDeleteItem } from '@/hooks/useDeleteItem';
import { useGoBack } from '@/hooks/useGoBack';
import { useSaveItem } from '@/hooks/useSaveItem';
import { useToday } from '@/hooks/useToday';
import { formOf, readItemForm } from '@/services/cabinets/itemForm';
import type { CabinetItem } from '@/services/cabinets/items';
import { CabinetChoice } from './CabinetChoice';
import { ItemFields } from './ItemFields';

interface ItemEditorProps {
  /** What is known of the item so far. */
  start: Partial<CabinetItem>;
  existing?: CabinetItem;
}

export function ItemEditor({ start, existing }: ItemEditorProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const today = useToday();
  const { cabinets, isEditable } = useCabinets();
  const saveItem = useSaveItem({ saysWhere: start.cabinetId === undefined });
  const deleteItem = useDeleteItem();
  const [untouched] = useState(() => formOf(start, today));
  const [form, setForm] = useState(untouched);
  const [cabinetId, setCabinetId] = useState(start.cabinetId);
  const [stage, setStage] = useState<'typing' | 'refused' | 'saving'>('typing');
  const isFinished = useRef(false);

  const { medicineKey, medicine } = start;
  const pack = medicineKey && medicine ? { medicineKey, medicine } : undefined;
  const { content, invalid } = readItemForm(form, pack, today);
  const cabinet = cabinets.find(({ id }) => id === cabinetId) ?? cabinets.at(0);
  const title = t(existing ? 'cabinets.editItem' : 'cabinets.newItem');

  function finish() {
    isFinished.current = true;
    goBack();
  }

  async function save() {
    setStage('saving');
    if (content && (await saveItem(content, cabinet, existing?.id))) finish();
    else setStage('refused');
  }

  function leaveThenDelete(item: CabinetItem) {
    finish();
    void deleteItem(item);
  }

  if (!isEditable)
    return (
      <Screen title={title}>
        <LockedPage productId="cabinets" />
      </Screen>
    );
  return (
    <Screen
      title={title}
      actions={
        existing && (
          <IconButton
            icon="trash"
            label={t('cabinets.deleteItem')}
            onPress={() => leaveThenDelete(existing)}
          />
        )
      }
    >
      <ScrollPage>
        <ItemFields
          pack={pack}
          form={form}
          invalid={stage === 'refused' ? invalid : []}
          onChange={setForm}
        />
        <CabinetChoice chosen={cabinet} onChoose={setCabinetId} />
        <Button label={t('common.save')} isBusy={stage === 'saving'} onPress={save} />
        {existing && pack && (
          <Button
            look="text"
            label={t('cabinets.openSheet')}
            onPress={() => router.push(`/medicine/${pack.medicineKey}`)}
          />
        )}
      </ScrollPage>
      <LeaveGuard hasUnsavedInput={form !== untouched} mayLeave={() => isFinished.current} />
    </Screen>
  );
}
