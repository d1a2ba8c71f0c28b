import { MedicineInteractions } from '@/components/interactions/MedicineInteractions';
import { RouteMedicine } from '@/components/medicine/RouteMedicine';

export default function InteractionsRoute() {
  return (
    <RouteMedicine>{(medicine) => <MedicineInteractions medicine={medicine} />}</RouteMedicine>
  );
}
