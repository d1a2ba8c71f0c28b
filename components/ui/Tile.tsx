import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

interface TileProps extends Action {
  icon: IconName;
  tone: Tone;
  caption?: string;
}

export function Tile({ icon, tone, label, caption, onPress }: TileProps) {
  const isLarge = caption !== undefined;

  return (
    <Card onPress={onPress} style={[styles.tile, isLarge && styles.large]}>
      <IconDisc icon={icon} tone={tone} size={isLarge ? 56 : 36} />
      <AppText variant={isLarge ? 'strong' : 'label'} style={styles.centred}>
        {label}
      </AppText>
      {isLarge && (
        <AppText variant="caption" colour="grey" style={styles.centred}>
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: SPACE.between,
  },
  large: { paddingVertical: SPACE.gutter },
  centred: { textAlign: 'center' },
});
