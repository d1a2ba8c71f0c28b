import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';

interface StateViewProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
  children?: ReactNode;
}

/** An empty or failed state, and what to do next. */
export function StateView({ icon, title, hint, action, children }: StateViewProps) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={60} colour="outline" />
      <AppText role="heading" variant="subheading" style={styles.centred}>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText variant="small" colour="grey" style={styles.centred}>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACE.between,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 32,
  },
  centred: { textAlign: 'center' },
});
