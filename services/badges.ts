import type { MedicineSummary } from './catalogue/medicine';

const BADGES = {
  withdrawn: (medicine) => !medicine.marketed,
  suspended: (medicine) => medicine.suspended,
  shortage: (medicine) => medicine.shortage !== null,
  blackTriangle: (medicine) => medicine.blackTriangle === true,
  narcotic: (medicine) => medicine.narcotic === true,
  doping: (medicine) => medicine.doping === true,
  hospital: (medicine) => medicine.hospital === true,
  veterinary: (medicine) => medicine.category === 'veterinary',
  homeopathic: (medicine) => medicine.category === 'homeopathic',
  supplement: (medicine) => medicine.category === 'supplement',
  device: (medicine) => medicine.category === 'device',
} satisfies Record<string, (medicine: MedicineSummary) => boolean>;

export type BadgeKind = keyof typeof BADGES;

export function badgesOf(medicine: MedicineSummary): BadgeKind[] {
  return (Object.keys(BADGES) as BadgeKind[]).filter((kind) => BADGES[kind](medicine));
}
