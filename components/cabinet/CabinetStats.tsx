import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/theme';
import type { Cabinet } from '@/services/cabinets/items';
import { formatNumber } from '@/utils/format';

const MIN_CARD_WIDTH = 80;

interface CabinetStatsProps {
  cabinet: Cabinet;
}

export function CabinetStats({ cabinet }: CabinetStatsProps) {
  const { t } = useTranslation();
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;
  const stats = [
    { label: t('cabinets.stats.items'), count: cabinet.items.length, colour: 'blue' },
    { label: t('cabinets.stats.soon'), count: cabinet.soon, colour: 'amber' },
    { label: t('cabinets.stats.expired'), count: cabinet.expired, colour: 'red' },
  ] as const;

  return (
    <View style={styles.stats}>
      {stats.map(({ label, count, colour }) => (
        <Card key={label} style={[styles.card, { flexBasis }]}>
          <View accessible aria-label={`${label}: ${count}`}>
            <AppText variant="display" colour={count > 0 ? colour : 'grey'} style={styles.centred}>
              {formatNumber(t, count)}
            </AppText>
            <AppText variant="caption" colour="grey" style={styles.centred}>
              {label}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.between },
  card: { flexGrow: 1, paddingHorizontal: SPACE.tight, paddingVertical: SPACE.between },
  centred: { textAlign: 'center' },
});
