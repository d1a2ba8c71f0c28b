import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  /** There is no green: nothing that the app checks proves that a medicine is safe. */
  tone: 'red' | 'amber' | 'blue' | 'grey';
  title?: string;
  text?: string;
  onPress?: () => void;
}

export function Banner({ tone, title, text, onPress }: BannerProps) {
  const palette = usePalette();
  const isWarning = tone === 'red' || tone === 'amber';
  const style = [
    styles.banner,
    { backgroundColor: palette.tints[tone], borderColor: palette[tone] },
  ];
  useAnnouncement(isWarning ? (title ?? text) : null);

  const content: ReactNode = (
    <>
      <Icon name={isWarning ? 'exclamation-triangle' : 'info-circle'} size={18} colour={tone} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="label" colour={isWarning ? tone : 'text'}>
            {title}
          </AppText>
        )}
        {text !== undefined && <AppText variant="small">{text}</AppText>}
      </View>
    </>
  );

  if (!onPress)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="angle-right" size={22} colour={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    padding: SPACE.between,
    borderRadius: RADIUS.control,
    borderLeftWidth: 4,
  },
  text: { flex: 1, gap: 2 },
});
