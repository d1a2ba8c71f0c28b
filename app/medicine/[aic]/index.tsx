import { MedicineSheet } from '@/components/detail/MedicineSheet';
import { SavedMedicinePage } from '@/components/detail/SavedMedicinePage';
import { RouteMedicine } from '@/components/medicine/RouteMedicine';

export default function DetailRoute() {
  return (
    <RouteMedicine
      whenOnlySaved={(medicine, isLocked) => (
        <SavedMedicinePage medicine={medicine} isLocked={isLocked} />
      )}
    >
      {(medicine) => <MedicineSheet medicine={medicine} />}
    </RouteMedicine>
  );
}
