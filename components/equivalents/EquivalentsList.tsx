import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PriceCard } from '@/components/detail/PriceCard';
import { PackTitle } from '@/components/medicine/PackTitle';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { List } from '@/components/ui/List';
import { LoadState } from '@/components/ui/LoadState';
import { StateView } from '@/components/ui/StateView';
import { useLookup } from '@/hooks/useLookup';
import { readEquivalents } from '@/services/catalogue/equivalents';
import type { Medicine, MedicineSummary } from '@/services/catalogue/medicine';
import { EquivalentCard } from './EquivalentCard';

interface EquivalentsListProps {
  medicine: Medicine;
}

function underHeading(heading: string, packs: MedicineSummary[]) {
  return packs.length > 0 ? [heading, ...packs] : [];
}

export function EquivalentsList({ medicine }: EquivalentsListProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const load = useLookup(readEquivalents, medicine);

  if (load.status !== 'ready') return <LoadState load={load} />;

  const { available, unavailable, isOnTransparencyList } = load.value;
  const hasGroup = medicine.groupId !== null;
  const sameIngredient = {
    label: t('related.ingredient'),
    onPress: () => router.push(`/medicine/${medicine.aic}/same-ingredient`),
  };
  return (
    <List
      items={[
        ...underHeading(t('equivalents.available', { count: available.length }), available),
        ...underHeading(t('equivalents.unavailable'), unavailable),
      ]}
      keyOf={(item) => (typeof item === 'string' ? item : item.aic)}
      getItemType={(item) => typeof item}
      renderItem={(item) =>
        typeof item === 'string' ? (
          <AppText role="heading" variant="heading">
            {item}
          </AppText>
        ) : (
          <EquivalentCard medicine={item} />
        )
      }
      header={
        <>
          <PackTitle product={medicine} />
          <PriceCard medicine={medicine} />
          {hasGroup && !isOnTransparencyList && (
            <Banner tone="grey" text={t('equivalents.notOnList')} />
          )}
        </>
      }
      empty={
        <StateView
          icon="exchange"
          title={t(hasGroup ? 'equivalents.alone' : 'equivalents.noGroup')}
          hint={t('equivalents.sameIngredientHint')}
          action={medicine.substances.length > 0 ? sameIngredient : undefined}
        />
      }
    />
  );
}
