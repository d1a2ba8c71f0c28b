import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACE } from '@/constants/theme';
import type { SheetField } from '@/services/sheetFields';

interface FieldRowProps {
  field: SheetField;
}

/** A value that does not fit beside its label wraps under it. */
export function FieldRow({ field }: FieldRowProps) {
  return (
    <View accessible aria-label={`${field.label}: ${field.value}`} style={styles.row}>
      <AppText variant="small" colour="grey" style={styles.text}>
        {field.label}
      </AppText>
      <AppText
        selectable
        variant={field.isKnown ? 'label' : 'small'}
        colour={field.isKnown ? 'text' : 'grey'}
        style={styles.text}
      >
        {field.value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.card,
    rowGap: 2,
    paddingVertical: SPACE.between,
  },
  text: { maxWidth: '100%' },
});
