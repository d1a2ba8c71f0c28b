import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { RowList } from '@/components/ui/RowList';
import { StateView } from '@/components/ui/StateView';
import { useJump } from '@/hooks/useJump';
import type { Manufacturer } from '@/services/catalogue/manufacturers';
import { unique } from '@/utils/collections';
import { initialOf } from '@/utils/text';
import { IndexRail } from './IndexRail';

interface ManufacturerIndexProps {
  manufacturers: Manufacturer[];
}

export function ManufacturerIndex({ manufacturers }: ManufacturerIndexProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { list, jumpTo } = useJump<Manufacturer>();
  const initials = manufacturers.map(({ name }) => initialOf(name));

  if (manufacturers.length === 0) return <StateView icon="industry" title={t('browse.nothing')} />;
  return (
    <View style={styles.page}>
      <View style={styles.list}>
        <RowList
          ref={list}
          holdsPosition
          items={manufacturers}
          keyOf={({ id }) => String(id)}
          renderItem={({ id, name, packCount }) => (
            <Row
              title={name}
              subtitle={t('browse.packs', { count: packCount })}
              onPress={() => router.push(`/manufacturers/${id}`)}
            />
          )}
        />
      </View>
      <IndexRail
        letters={unique(initials)}
        onChoose={(letter) => jumpTo({ index: initials.indexOf(letter) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  list: { flex: 1 },
});
