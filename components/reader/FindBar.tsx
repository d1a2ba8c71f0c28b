import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { FindInText } from '@/hooks/useFindInText';

interface FindBarProps {
  find: FindInText;
}

export function FindBar({ find }: FindBarProps) {
  const { t } = useTranslation();
  const { total, position, isSearching } = find;
  const count =
    total === 0 ? t('reader.noHits') : t('reader.hit', { position: position + 1, total });
  useAnnouncement(isSearching ? count : null);

  return (
    <>
      <SearchField isPill label={t('reader.find')} value={find.text} onChange={find.setText} />
      {isSearching && (
        <View style={styles.hits}>
          <AppText variant="value" colour="grey" style={styles.count}>
            {count}
          </AppText>
          <IconButton
            icon="chevron-up"
            label={t('reader.previous')}
            isDisabled={total === 0}
            onPress={() => find.move(-1)}
          />
          <IconButton
            icon="chevron-down"
            label={t('reader.next')}
            isDisabled={total === 0}
            onPress={() => find.move(1)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hits: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small, paddingTop: SPACE.tight },
  count: { flex: 1 },
});
