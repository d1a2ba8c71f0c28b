import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Wrap } from '@/components/ui/Wrap';
import { SPACE } from '@/constants/theme';
import type { Cabinet } from '@/services/cabinets/items';
import { ExpiryBadge } from './ExpiryBadge';

interface CabinetCardProps {
  cabinet: Cabinet;
}

export function CabinetCard({ cabinet }: CabinetCardProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, name, items, soon, expired } = cabinet;

  return (
    <Card onPress={() => router.push(`/cabinet/${id}`)} style={styles.card}>
      <IconDisc icon="medkit" size={48} isSquare />
      <View style={styles.text}>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="small" colour="grey">
          {t('cabinets.itemCount', { count: items.length })}
        </AppText>
        <Wrap>
          {expired > 0 && (
            <ExpiryBadge status="expired" label={t('cabinets.expiredCount', { count: expired })} />
          )}
          {soon > 0 && (
            <ExpiryBadge status="soon" label={t('cabinets.soonCount', { count: soon })} />
          )}
        </Wrap>
      </View>
      <Icon name="angle-right" size={22} colour="outline" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.between },
  text: { flex: 1, gap: SPACE.tight },
});
