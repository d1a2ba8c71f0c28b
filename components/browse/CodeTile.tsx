import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

interface CodeTileProps {
  code: string;
}

export function CodeTile({ code }: CodeTileProps) {
  const palette = usePalette();

  return (
    <View style={[styles.tile, { backgroundColor: palette.tints.blue }]}>
      <AppText variant={code.length > 3 ? 'badge' : 'label'} colour="blue">
        {code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 40,
    minHeight: 40,
    padding: SPACE.tight,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
