import { Badge, type BadgeLook } from '@/components/ui/Badge';
import type { ExpiryStatus } from '@/utils/expiry';

const LOOKS: Record<ExpiryStatus, BadgeLook> = {
  expired: { icon: 'times-circle', tone: 'red' },
  soon: { icon: 'clock-o', tone: 'amber' },
  good: { icon: 'calendar', tone: 'blue' },
};

interface ExpiryBadgeProps {
  status: ExpiryStatus;
  label: string;
}

export function ExpiryBadge({ status, label }: ExpiryBadgeProps) {
  return <Badge {...LOOKS[status]} label={label} />;
}
