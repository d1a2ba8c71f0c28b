import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Card } from './Card';

interface SectionProps {
  title?: string;
  children: ReactNode;
}

/** A titled card of divided rows. */
export function Section({ title, children }: SectionProps) {
  const palette = usePalette();
  const rows = Children.toArray(children);

  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      <Card style={styles.rows}>
        {Children.map(rows, (row, index) => (
          <View style={[index > 0 && styles.divided, { borderColor: palette.chip }]}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.between },
  rows: { paddingVertical: SPACE.tight, gap: 0 },
  divided: { borderTopWidth: 1 },
});
