import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { NamePrompt } from '@/components/ui/NamePrompt';
import { Pair } from '@/components/ui/Pair';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/theme';
import { useUserData } from '@/context/UserDataContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useLabels } from '@/hooks/useLabels';
import { useUnstar } from '@/hooks/useUnstar';
import { attachLabel, createLabel, detachLabel, type Label } from '@/services/userData/labels';
import type { KnownMedicine } from '@/services/userData/savedMedicines';

interface LabelPickerProps {
  medicine: KnownMedicine;
  onClose: () => void;
}

export function LabelPicker({ medicine, onClose }: LabelPickerProps) {
  const { t } = useTranslation();
  const { store } = useUserData();
  const { attempt } = useAttempt();
  const unstar = useUnstar();
  const labels = useLabels();
  const [isNaming, setIsNaming] = useState(false);
  const { aic } = medicine;

  function removeAndClose() {
    onClose();
    void unstar(medicine);
  }

  function renderLabel(label: Label) {
    const isAttached = label.medicineKeys.has(aic);
    return (
      <Row
        role="checkbox"
        aria-checked={isAttached}
        icon="tag"
        title={label.name}
        trailing={
          <Icon
            name={isAttached ? 'check-circle' : 'circle-thin'}
            size={22}
            colour={isAttached ? 'blue' : 'outline'}
          />
        }
        onPress={() =>
          attempt(isAttached ? detachLabel(store, aic, label) : attachLabel(store, aic, label.id))
        }
      />
    );
  }

  return (
    <Sheet
      title={t('favourites.labels')}
      height="65%"
      onClose={onClose}
      footer={
        <Pair>
          <Button
            look="tinted"
            tone="red"
            label={t('favourites.unstar')}
            onPress={removeAndClose}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </Pair>
      }
    >
      <BottomSheetFlatList
        data={labels}
        renderItem={({ item }) => renderLabel(item)}
        ListHeaderComponent={
          <>
            <AppText variant="small" colour="grey">
              {t('favourites.pickerHint', { name: medicine.name })}
            </AppText>
            <Row
              icon="plus"
              tone="green"
              title={t('favourites.newLabel')}
              trailing={null}
              onPress={() => setIsNaming(true)}
            />
          </>
        }
        contentContainerStyle={styles.rows}
      />
      {isNaming && (
        <NamePrompt
          title={t('favourites.newLabel')}
          onSave={async (name) => attachLabel(store, aic, await createLabel(store, name))}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACE.gutter },
});
