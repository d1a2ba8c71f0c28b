import { useTranslation } from 'react-i18next';
import { Badge, type BadgeLook } from '@/components/ui/Badge';
import { Wrap } from '@/components/ui/Wrap';
import { badgesOf, type BadgeKind } from '@/services/badges';
import type { MedicineSummary } from '@/services/catalogue/medicine';

const LOOKS: Record<BadgeKind, BadgeLook> = {
  withdrawn: { icon: 'ban', tone: 'grey' },
  suspended: { icon: 'pause-circle', tone: 'red' },
  shortage: { icon: 'hourglass-half', tone: 'amber' },
  blackTriangle: { icon: 'caret-down', tone: 'black' },
  narcotic: { icon: 'exclamation-circle', tone: 'red' },
  doping: { icon: 'bicycle', tone: 'amber' },
  hospital: { icon: 'h-square', tone: 'purple' },
  veterinary: { icon: 'paw', tone: 'green' },
  homeopathic: { icon: 'circle-o', tone: 'grey' },
  supplement: { icon: 'leaf', tone: 'green' },
  device: { icon: 'stethoscope', tone: 'blue' },
};

interface MedicineBadgesProps {
  medicine: MedicineSummary;
}

export function MedicineBadges({ medicine }: MedicineBadgesProps) {
  const { t } = useTranslation();
  const badges = badgesOf(medicine);

  if (badges.length === 0) return null;
  return (
    <Wrap>
      {badges.map((kind) => (
        <Badge key={kind} {...LOOKS[kind]} label={t(`vocabulary.badge.${kind}`)} />
      ))}
    </Wrap>
  );
}
