import { StyleSheet, View } from 'react-native';
import { MedicineBadges } from '@/components/medicine/MedicineBadges';
import { AppText } from '@/components/ui/AppText';
import { GradientHeading } from '@/components/ui/GradientHeading';
import { GradientScreen } from '@/components/ui/GradientScreen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SPACE } from '@/constants/theme';
import { useScrolledTitle } from '@/hooks/useScrolledTitle';
import type { Medicine } from '@/services/catalogue/medicine';
import { PriceCard } from './PriceCard';
import { ReferenceTiles } from './ReferenceTiles';
import { RelatedLinks } from './RelatedLinks';
import { ScannedBox } from './ScannedBox';
import { SheetTable } from './SheetTable';

interface MedicineSheetProps {
  medicine: Medicine;
}

export function MedicineSheet({ medicine }: MedicineSheetProps) {
  const { barTitle, onScroll } = useScrolledTitle(medicine.name);

  return (
    <GradientScreen title={barTitle}>
      <ScrollPage onScroll={onScroll}>
        <View style={styles.top}>
          <GradientHeading title={medicine.name}>
            <AppText selectable colour="onHeader">
              {medicine.pack}
            </AppText>
            <MedicineBadges medicine={medicine} />
          </GradientHeading>
          <ScannedBox />
          <PriceCard medicine={medicine} />
          <ReferenceTiles medicine={medicine} />
        </View>
        <SheetTable medicine={medicine} />
        <RelatedLinks medicine={medicine} />
      </ScrollPage>
    </GradientScreen>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACE.between },
});
