import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PickMethod } from '@/components/medicine/MedicinePicker';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetScroll } from '@/components/ui/SheetScroll';
import { useCabinets } from '@/context/CabinetsContext';
import { useShowToast } from '@/context/ToastContext';
import { describeRefusal } from '@/services/refusal';

interface AddItemButtonProps {
  cabinetId: string;
  onChoose: (method: PickMethod | 'custom') => void;
}

export function AddItemButton({ cabinetId, onChoose }: AddItemButtonProps) {
  const { t } = useTranslation();
  const { editor } = useCabinets();
  const showToast = useShowToast();
  const [isOpen, setIsOpen] = useState(false);

  function open() {
    if (editor.isFull(cabinetId)) showToast({ message: describeRefusal('cabinetFull', t) });
    else setIsOpen(true);
  }

  function choose(method: PickMethod | 'custom') {
    setIsOpen(false);
    onChoose(method);
  }

  return (
    <>
      <Chip icon="plus" iconTone="blue" label={t('cabinets.addItem')} onPress={open} />
      {isOpen && (
        <Sheet title={t('cabinets.addItem')} height="50%" onClose={() => setIsOpen(false)}>
          <SheetScroll>
            <View>
              <Row
                icon="camera"
                tone="purple"
                title={t('scanner.title')}
                subtitle={t('cabinets.byScanHint')}
                onPress={() => choose('scan')}
              />
              <Row icon="search" title={t('cabinets.bySearch')} onPress={() => choose('search')} />
              <Row
                icon="pencil"
                tone="green"
                title={t('cabinets.custom')}
                subtitle={t('cabinets.customHint')}
                onPress={() => choose('custom')}
              />
            </View>
          </SheetScroll>
        </Sheet>
      )}
    </>
  );
}
