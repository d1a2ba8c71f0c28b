import { RouteMedicine } from '@/components/medicine/RouteMedicine';
import { PassCard } from '@/components/wallet/PassCard';

export default function CardRoute() {
  return <RouteMedicine>{(medicine) => <PassCard medicine={medicine} />}</RouteMedicine>;
}
