import { useLocalSearchParams } from 'expo-router';
import { ItemEditor } from '@/components/cabinet/ItemEditor';
import { RouteMedicine } from '@/components/medicine/RouteMedicine';
import { useBoxParams } from '@/hooks/useBoxParams';
import { referenceTo } from '@/services/userData/savedMedicines';

export default function NewItemRoute() {
  const { cabinetId, aic } = useLocalSearchParams<{ cabinetId?: string; aic?: string }>();
  const { expiry, lot } = useBoxParams();

  if (aic === undefined) return <ItemEditor start={{ cabinetId }} />;
  return (
    <RouteMedicine>
      {(medicine) => (
        <ItemEditor
          start={{ cabinetId, expiry: expiry ?? undefined, lot, ...referenceTo(medicine) }}
        />
      )}
    </RouteMedicine>
  );
}
