import { RouteMedicine } from '@/components/medicine/RouteMedicine';
import { DocumentReader } from '@/components/reader/DocumentReader';

export default function PharmacologyRoute() {
  return (
    <RouteMedicine>
      {(medicine) => <DocumentReader medicine={medicine} kind="pharmacology" />}
    </RouteMedicine>
  );
}
