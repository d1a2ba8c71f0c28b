import { MedicineSheet } from '@/components/detail/MedicineSheet';
import { RouteMedicine } from '@/components/medicine/RouteMedicine';

export default function DetailRoute() {
  return <RouteMedicine>{(medicine) => <MedicineSheet medicine={medicine} />}</RouteMedicine>;
}
