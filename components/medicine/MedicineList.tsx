import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { List } from '@/components/ui/List';
import { LoadState } from '@/components/ui/LoadState';
import { StateView } from '@/components/ui/StateView';
import { Wrap } from '@/components/ui/Wrap';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useListing } from '@/hooks/useListing';
import type { Listing } from '@/services/catalogue/listing';
import type { MedicineSummary } from '@/services/catalogue/medicine';
import { MedicineCard } from './MedicineCard';

interface MedicineListProps {
  /** Memoised: a new listing starts the list again. */
  listing: Listing;
  header?: ReactNode;
  besideTotal?: ReactNode;
  empty?: ReactNode;
  renderCard?: (medicine: MedicineSummary) => ReactNode;
  onInView?: (medicines: MedicineSummary[]) => void;
}

export function MedicineList({
  listing,
  header,
  besideTotal,
  empty,
  renderCard = (medicine) => <MedicineCard medicine={medicine} />,
  onInView,
}: MedicineListProps) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<MedicineSummary>>(null);
  const { rows, total, readMore } = useListing(listing);
  const totalText = total === null ? null : t('search.total', { count: total });

  useAnnouncement(totalText);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listing]);

  // FlashList reports which positions are in view, so new rows in old positions go unreported.
  useEffect(() => list.current?.recomputeViewableItems(), [rows.value]);

  if (rows.value === undefined) return <LoadState load={rows} />;

  const { medicines } = rows.value;
  const whenEmpty = empty ?? <StateView icon="inbox" title={t('search.noMedicines')} />;
  return (
    <List
      ref={list}
      items={medicines}
      keyOf={(medicine) => medicine.aic}
      renderItem={renderCard}
      onEndReached={readMore}
      onViewableItemsChanged={
        onInView &&
        (({ viewableItems }) => onInView(viewableItems.flatMap(({ item }) => item ?? [])))
      }
      empty={rows.status === 'ready' && whenEmpty}
      header={
        <>
          {header}
          {medicines.length > 0 && (
            <Wrap style={styles.total}>
              <AppText variant="value" colour="grey">
                {totalText ?? '…'}
              </AppText>
              {besideTotal}
            </Wrap>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  total: { justifyContent: 'space-between' },
});
