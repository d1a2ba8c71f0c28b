import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Wrap } from '@/components/ui/Wrap';
import { PARAPHARMACY_CATEGORIES } from '@/constants/vocabulary';
import { useCatalogue } from '@/context/CatalogueContext';
import { CHOICES, type ChoiceName } from '@/services/catalogue/filters';
import { toggled } from '@/utils/collections';

interface FilterChoicesProps {
  name: ChoiceName;
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

export function FilterChoices({ name, chosen, onChange }: FilterChoicesProps) {
  const { t } = useTranslation();
  const hidden: readonly string[] = useCatalogue().value?.showsParapharmacy
    ? []
    : PARAPHARMACY_CATEGORIES;
  const values = CHOICES[name].filter((value) => !hidden.includes(value));

  return (
    <Wrap style={styles.chips}>
      {values.map((value) => (
        <Chip
          key={value}
          role="checkbox"
          label={t(`vocabulary.${name}.${value}` as ParseKeys)}
          icon={chosen.includes(value) ? 'check' : undefined}
          isSelected={chosen.includes(value)}
          onPress={() => onChange(toggled(chosen, value))}
        />
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
