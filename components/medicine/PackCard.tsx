import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import type { TouchableProps } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import type { FormFamily } from '@/constants/vocabulary';

const FORM_ICONS: Record<FormFamily, IconName> = {
  tablet: 'adjust',
  capsule: 'toggle-on',
  granules: 'braille',
  oralLiquid: 'tint',
  mouth: 'smile-o',
  injection: 'eyedropper',
  inhaled: 'cloud',
  nasal: 'shower',
  eye: 'eye',
  ear: 'assistive-listening-systems',
  skin: 'hand-paper-o',
  transdermal: 'sticky-note',
  rectal: 'dot-circle-o',
  vaginal: 'venus',
  other: 'flask',
};

export interface PackCardProps extends TouchableProps {
  product: { name: string; pack: string; formFamily: FormFamily | null };
  children?: ReactNode;
}

/** The frame of every card about a pack: its form's icon, its name and its pack text. */
export function PackCard({ product, children, ...touchable }: PackCardProps) {
  return (
    <Card {...touchable} style={styles.card}>
      <IconDisc icon={FORM_ICONS[product.formFamily ?? 'other']} size={48} isSquare />
      <View style={styles.text}>
        <AppText variant="strong">{product.name}</AppText>
        <AppText variant="small">{product.pack}</AppText>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACE.between },
  text: { flex: 1, gap: SPACE.tight },
});
