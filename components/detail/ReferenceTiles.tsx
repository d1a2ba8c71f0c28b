import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pair } from '@/components/ui/Pair';
import { Tile } from '@/components/ui/Tile';
import { isParapharmacy } from '@/constants/vocabulary';
import type { Medicine } from '@/services/catalogue/medicine';
import { documentTitle } from '@/services/documentWording';

interface ReferenceTilesProps {
  medicine: Medicine;
}

export function ReferenceTiles({ medicine }: ReferenceTilesProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { find } = useLocalSearchParams<{ find?: string }>();
  const { aic } = medicine;

  const leaflet = (
    <Tile
      icon="file-text-o"
      tone="blue"
      label={documentTitle(medicine, 'leaflet', t)}
      onPress={() => router.push({ pathname: '/medicine/[aic]/leaflet', params: { aic, find } })}
    />
  );

  if (isParapharmacy(medicine.category)) return <Pair>{leaflet}</Pair>;
  return (
    <Pair>
      {leaflet}
      <Tile
        icon="flask"
        tone="purple"
        label={t('reader.pharmacology')}
        onPress={() => router.push(`/medicine/${aic}/pharmacology`)}
      />
      <Tile
        icon="exchange"
        tone="green"
        label={t('equivalents.title')}
        onPress={() => router.push(`/medicine/${aic}/equivalents`)}
      />
      <Tile
        icon="random"
        tone="amber"
        label={t('interactions.title')}
        onPress={() => router.push(`/medicine/${aic}/interactions`)}
      />
    </Pair>
  );
}
