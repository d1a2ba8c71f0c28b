import { useTranslation } from 'react-i18next';
import { RelatedList } from '@/components/medicine/RelatedList';
import { RouteMedicine } from '@/components/medicine/RouteMedicine';
import { groupListing } from '@/services/catalogue/related';

export default function SameGroupRoute() {
  const { t } = useTranslation();

  return (
    <RouteMedicine>
      {(medicine) => (
        <RelatedList
          title={t('related.group')}
          heading={medicine.groupLabel ?? medicine.groupId}
          medicine={medicine}
          listingOf={groupListing}
        />
      )}
    </RouteMedicine>
  );
}
