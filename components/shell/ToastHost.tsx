import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { COLUMN, RADIUS, SPACE } from '@/constants/theme';
import { useCurrentToast, useShowToast } from '@/context/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';

const SHOWN_MS = 5000;
const SHOWN_WITH_ACTION_MS = 10_000;
const CLEAR_OF_TAB_BAR = 84;

export function ToastHost() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const toast = useCurrentToast();
  const showToast = useShowToast();

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => showToast(undefined),
      toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, showToast]);

  function act() {
    showToast(undefined);
    toast?.action?.onPress();
  }

  // Always mounted, so that it knows of a keyboard that opened before the toast.
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
      {toast && (
        <View
          style={[
            styles.toast,
            !toast.action && styles.untouchable,
            { backgroundColor: palette.text, marginBottom: bottom + CLEAR_OF_TAB_BAR },
          ]}
        >
          <AppText role="alert" variant="value" colour="page" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Touchable onPress={act} style={styles.action}>
              <AppText variant="label" colour="page" style={styles.actionLabel}>
                {toast.action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', paddingHorizontal: SPACE.gutter, pointerEvents: 'box-none' },
  toast: { ...COLUMN, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.control },
  untouchable: { pointerEvents: 'none' },
  message: { flex: 1, padding: SPACE.card },
  action: { justifyContent: 'center', paddingRight: SPACE.card },
  actionLabel: { textDecorationLine: 'underline' },
});
