import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { COLUMN, RADIUS, SPACE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { usePalette } from '@/hooks/usePalette';
import type { CameraViewProps } from '@/services/camera';
import { Viewfinder } from './Viewfinder';

interface LiveCameraProps extends Omit<CameraViewProps, 'isTorchOn'> {
  onClose: () => void;
  /** The panel under the picture. */
  children: ReactNode;
}

export function LiveCamera({ onClose, children, ...camera }: LiveCameraProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { CameraView } = useServices();
  // Only unmounting stops the camera on Android.
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.black }]}
    >
      <View style={styles.fill}>
        {isFocused && <StatusBar style="light" />}
        {isFocused && <CameraView {...camera} isTorchOn={isTorchOn} />}
        <Viewfinder />
        <View style={[styles.buttons, { marginTop: top }]}>
          <IconButton icon="close" look="onHeader" label={t('common.close')} onPress={onClose} />
          <IconButton
            icon="flash"
            look={isTorchOn ? 'tinted' : 'onHeader'}
            label={t('scanner.torch')}
            isSelected={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.panel, { backgroundColor: palette.card }]}
        contentContainerStyle={[styles.panelContent, { paddingBottom: bottom + SPACE.gutter }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.small,
  },
  panel: {
    flexGrow: 0,
    maxHeight: '70%',
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  panelContent: { ...COLUMN, gap: SPACE.between, padding: SPACE.gutter },
});
