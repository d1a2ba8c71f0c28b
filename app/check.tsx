import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckedMedicines } from '@/components/interactions/CheckedMedicines';
import { ReportList } from '@/components/interactions/ReportList';
import { MedicinePicker, type PickMethod } from '@/components/medicine/MedicinePicker';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { useLookup } from '@/hooks/useLookup';
import { findMedicines } from '@/services/catalogue/findMedicines';
import { unique } from '@/utils/collections';

export default function CheckInteractionsRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ aic?: string }>();
  const [codes, setCodes] = useState(params.aic ? [params.aic] : []);
  const [picking, setPicking] = useState<PickMethod>();
  const medicines = useLookup(findMedicines, codes);

  function add({ aic }: { aic: string }) {
    setCodes(unique([...codes, aic]));
    setPicking(undefined);
  }

  if (picking)
    return <MedicinePicker method={picking} onPick={add} onClose={() => setPicking(undefined)} />;
  return (
    <Screen title={t('check.title')}>
      {medicines.value ? (
        <ReportList
          medicines={medicines.value}
          header={
            <CheckedMedicines
              medicines={medicines.value}
              onAdd={setPicking}
              onRemove={(aic) => setCodes(codes.filter((code) => code !== aic))}
            />
          }
        />
      ) : (
        <LoadState load={medicines} />
      )}
    </Screen>
  );
}
