import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StateView } from '@/components/ui/StateView';
import { usePalette } from '@/hooks/usePalette';

interface CrashNoticeProps {
  onRetry: () => void;
}

export function CrashNotice({ onRetry }: CrashNoticeProps) {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View style={[styles.page, { backgroundColor: palette.page }]}>
      <StateView
        icon="exclamation-circle"
        title={t('errors.crashTitle')}
        hint={t('errors.crashHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
