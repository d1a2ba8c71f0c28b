import { useTranslation } from 'react-i18next';
import { RelatedList } from '@/components/medicine/RelatedList';
import { RouteMedicine } from '@/components/medicine/RouteMedicine';
import { describeSubstances, sameIngredientListing } from '@/services/catalogue/related';

export default function SameIngredientRoute() {
  const { t } = useTranslation();

  return (
    <RouteMedicine>
      {(medicine) => (
        <RelatedList
          title={t('related.ingredient')}
          heading={describeSubstances(medicine)}
          medicine={medicine}
          listingOf={sameIngredientListing}
        />
      )}
    </RouteMedicine>
  );
}
