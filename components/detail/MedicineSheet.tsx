import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { StarButton } from '@/components/favourites/StarButton';
import { MedicineBadges } from '@/components/medicine/MedicineBadges';
import { ShareMedicineButton } from '@/components/share/ShareMedicineButton';
import { AppText } from '@/components/ui/AppText';
import { GradientHeading } from '@/components/ui/GradientHeading';
import { GradientScreen } from '@/components/ui/GradientScreen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { SPACE } from '@/constants/theme';
import { useUserData } from '@/context/UserDataContext';
import { useAttempt } from '@/hooks/useAttempt';
import { useScrolledTitle } from '@/hooks/useScrolledTitle';
import type { Medicine } from '@/services/catalogue/medicine';
import { describeSubstances } from '@/services/catalogue/related';
import { recordView } from '@/services/userData/history';
import { PersonalActions } from './PersonalActions';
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
  const { store, loading } = useUserData();
  const { attempt } = useAttempt();

  useEffect(() => {
    if (loading.status === 'ready') void attempt(recordView(store, medicine));
  }, [attempt, store, loading, medicine]);

  return (
    <GradientScreen
      title={barTitle}
      actions={
        <>
          <StarButton medicine={medicine} />
          <ShareMedicineButton medicine={medicine} />
        </>
      }
    >
      <ScrollPage onScroll={onScroll}>
        <View style={styles.top}>
          <GradientHeading title={medicine.name}>
            <AppText selectable colour="onHeader">
              {medicine.pack}
            </AppText>
            {medicine.substances.length > 0 && (
              <AppText variant="value" colour="onHeader" numberOfLines={2}>
                {describeSubstances(medicine)}
              </AppText>
            )}
            <MedicineBadges medicine={medicine} />
          </GradientHeading>
          <ScannedBox />
          <PriceCard medicine={medicine} />
          <ReferenceTiles medicine={medicine} />
          <PersonalActions medicine={medicine} />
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
