import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '@/constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable, type TouchableProps } from './Touchable';
import { Wrap } from './Wrap';

export interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string | null;
  subtitleLines?: number;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands in place of the icon. */
  leading?: ReactNode;
  /** Stands in place of the chevron. */
  trailing?: ReactNode;
  /** Buttons of their own, after the part that is pressed. */
  buttons?: ReactNode;
}

export function Row({
  title,
  subtitle,
  subtitleLines,
  value,
  icon,
  tone,
  leading,
  trailing,
  buttons,
  ...touchable
}: RowProps) {
  const chevron = touchable.onPress && !buttons && (
    <Icon name="angle-right" size={22} colour="outline" />
  );
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Wrap style={styles.titleLine}>
          <AppText variant="strong" colour={tone === 'red' ? 'red' : 'text'} style={styles.title}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant="small" colour="grey">
              {value}
            </AppText>
          )}
        </Wrap>
        {subtitle ? (
          <AppText variant="small" colour="grey" numberOfLines={subtitleLines}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {touchable.onPress ? (
        <Touchable {...touchable} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.main}>
          {content}
        </View>
      )}
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.between,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  titleLine: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
