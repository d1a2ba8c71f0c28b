import { useMemo } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import type { Listing } from '@/services/catalogue/listing';
import type { Medicine } from '@/services/catalogue/medicine';
import { MedicineList } from './MedicineList';

interface RelatedListProps {
  title: string;
  heading: string | null;
  medicine: Medicine;
  listingOf: (medicine: Medicine) => Listing;
}

export function RelatedList({ title, heading, medicine, listingOf }: RelatedListProps) {
  const listing = useMemo(() => listingOf(medicine), [listingOf, medicine]);

  return (
    <Screen title={title}>
      <MedicineList
        listing={listing}
        header={
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
        }
      />
    </Screen>
  );
}
