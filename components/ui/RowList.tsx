import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { List, type ListProps } from './List';

/** One card of divided rows, like a Section, but virtualised. */
export function RowList<Item>({ renderItem, ...list }: ListProps<Item>) {
  const palette = usePalette();
  const colours = { backgroundColor: palette.card, borderColor: palette.chip };

  return (
    <List
      {...list}
      gap={0}
      renderItem={(item, index) => (
        <View
          style={[
            styles.row,
            colours,
            index === 0 ? styles.first : styles.divided,
            index === list.items.length - 1 && styles.last,
          ]}
        >
          {renderItem(item, index)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.card },
  divided: { borderTopWidth: 1 },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACE.between,
  },
});
