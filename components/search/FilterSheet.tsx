import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Pair } from '@/components/ui/Pair';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { SheetScroll } from '@/components/ui/SheetScroll';
import { SPACE } from '@/constants/theme';
import { CHOICE_NAMES, FLAG_NAMES, type Filters } from '@/services/catalogue/filters';
import { FilterChoices } from './FilterChoices';

interface FilterSheetProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onChange, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const threeStates = [
    { label: t('filters.any'), value: undefined },
    { label: t('common.yes'), value: true },
    { label: t('common.no'), value: false },
  ];

  return (
    <Sheet
      title={t('filters.title')}
      onClose={onClose}
      footer={
        <Pair>
          <Button look="tinted" label={t('filters.reset')} onPress={() => onChange({})} />
          <Button label={t('common.done')} onPress={onClose} />
        </Pair>
      }
    >
      <SheetScroll>
        {FLAG_NAMES.map((name) => (
          <View key={name} style={styles.filter}>
            <AppText role="heading" variant="strong">
              {t(`filters.${name}`)}
            </AppText>
            <Segments
              subject={t(`filters.${name}`)}
              options={threeStates}
              value={filters[name]}
              onChange={(value) => onChange({ ...filters, [name]: value })}
            />
          </View>
        ))}
        {CHOICE_NAMES.map((name) => (
          <View key={name} style={styles.filter}>
            <AppText role="heading" variant="strong">
              {t(`filters.${name}`)}
            </AppText>
            <FilterChoices
              name={name}
              chosen={filters[name] ?? []}
              onChange={(chosen) => onChange({ ...filters, [name]: chosen })}
            />
          </View>
        ))}
      </SheetScroll>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  filter: { gap: SPACE.small },
});
