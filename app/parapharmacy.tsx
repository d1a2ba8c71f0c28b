import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineList } from '@/components/medicine/MedicineList';
import { LockedPage } from '@/components/store/LockedPage';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Segments } from '@/components/ui/Segments';
import { PARAPHARMACY_CATEGORIES } from '@/constants/vocabulary';
import { useIsUnlocked } from '@/context/EntitlementsContext';
import { useTypedQuery } from '@/hooks/useTypedQuery';
import { parapharmacyListing, type ParapharmacyCategory } from '@/services/catalogue/parapharmacy';
import { searchListing } from '@/services/catalogue/search';

export default function ParapharmacyRoute() {
  const { t } = useTranslation();
  const isUnlocked = useIsUnlocked('parapharmacy');
  const { query, setQuery, queryToRun } = useTypedQuery();
  const [category, setCategory] = useState<ParapharmacyCategory>('supplement');
  const listing = useMemo(
    () =>
      queryToRun
        ? searchListing({ ...queryToRun, filters: { category: [category] } })
        : parapharmacyListing(category),
    [queryToRun, category],
  );

  const controls = (
    <>
      <SearchField
        label={t('browse.searchProducts')}
        value={query.text}
        onChange={(text) => setQuery({ ...query, text })}
      />
      <Segments
        options={PARAPHARMACY_CATEGORIES.map((value) => ({ value, label: t(`browse.${value}`) }))}
        value={category}
        onChange={setCategory}
      />
    </>
  );
  return (
    <Screen title={t('store.parapharmacy.name')} pinned={isUnlocked && controls}>
      {isUnlocked ? <MedicineList listing={listing} /> : <LockedPage productId="parapharmacy" />}
    </Screen>
  );
}
