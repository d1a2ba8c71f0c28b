import { RouteMedicine } from '@/components/medicine/RouteMedicine';
import { DocumentReader } from '@/components/reader/DocumentReader';

export default function LeafletRoute() {
  return (
    <RouteMedicine>
      {(medicine) => <DocumentReader medicine={medicine} kind="leaflet" />}
    </RouteMedicine>
  );
}
