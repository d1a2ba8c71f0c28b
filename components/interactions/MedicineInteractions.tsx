import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PackTitle } from '@/components/medicine/PackTitle';
import { LoadedScreen } from '@/components/shell/LoadedScreen';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StateView } from '@/components/ui/StateView';
import { useLookup } from '@/hooks/useLookup';
import {
  interactsWith,
  lacksIngredients,
  readInteractions,
} from '@/services/catalogue/interactions';
import type { Medicine } from '@/services/catalogue/medicine';
import { capitalise } from '@/utils/text';
import { InteractionCard } from './InteractionCard';

interface MedicineInteractionsProps {
  medicine: Medicine;
}

export function MedicineInteractions({ medicine }: MedicineInteractionsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { substances } = medicine;
  const [filter, setFilter] = useState('');
  const load = useLookup(readInteractions, substances);
  const wanted = filter.trim();

  function whyEmpty(isCovered: boolean) {
    if (substances.length === 0) return t('interactions.noIngredients');
    return t(isCovered ? 'interactions.noneListed' : 'interactions.notCovered');
  }

  return (
    <LoadedScreen load={load}>
      {({ interactions, uncovered }) => (
        <Screen
          title={t('interactions.title')}
          pinned={
            interactions.length > 0 && (
              <SearchField
                isPill
                label={t('interactions.filter')}
                value={filter}
                onChange={setFilter}
              />
            )
          }
        >
          <List
            key={wanted}
            items={interactions.filter((interaction) => interactsWith(interaction, wanted))}
            keyOf={({ other }) => other}
            renderItem={(interaction) => (
              <InteractionCard title={capitalise(interaction.other)} verdict={interaction}>
                {substances.length > 1 && (
                  <AppText variant="value">
                    {t('interactions.with', { substances: interaction.substances.join(', ') })}
                  </AppText>
                )}
              </InteractionCard>
            )}
            header={
              <>
                <PackTitle product={medicine} />
                <Button
                  look="tinted"
                  icon="random"
                  label={t('check.againstOthers')}
                  onPress={() => router.push({ pathname: '/check', params: { aic: medicine.aic } })}
                />
                {lacksIngredients(medicine) && (
                  <Banner tone="amber" text={t('interactions.lacksIngredients')} />
                )}
                {interactions.length > 0 && uncovered.length > 0 && (
                  <Banner
                    tone="grey"
                    text={t('interactions.partlyCovered', { substances: uncovered.join(', ') })}
                  />
                )}
              </>
            }
            empty={
              <StateView
                icon="question-circle-o"
                title={whyEmpty(interactions.length > 0)}
                hint={wanted ? t('interactions.filterHint') : undefined}
              />
            }
            footer={<Banner tone="grey" text={t('interactions.caveat')} />}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
}
