import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SPACE } from '@/constants/theme';
import type { Prose } from '@/services/catalogue/documents';

interface SectionsSheetProps {
  prose: Prose;
  onChoose: (paragraph: number) => void;
  onClose: () => void;
}

export function SectionsSheet({ prose, onChoose, onClose }: SectionsSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('reader.sections')} height="75%" onClose={onClose}>
      <BottomSheetFlatList
        data={prose.headings}
        keyExtractor={String}
        renderItem={({ item }) => (
          <Row title={prose.paragraphs[item]} onPress={() => onChoose(item)} />
        )}
        contentContainerStyle={styles.rows}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
});
