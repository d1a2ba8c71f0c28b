import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Load } from '@/hooks/useLoad';
import { usePalette } from '@/hooks/usePalette';
import { StateView } from './StateView';

interface LoadStateProps {
  load: Load<unknown>;
  subject?: 'catalogue' | 'userData';
}

/** What stands in for content that is not ready: a spinner, or the error with a retry. */
export function LoadState({ load, subject = 'catalogue' }: LoadStateProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const title = t(`errors.${subject}Title`);
  useAnnouncement(load.status === 'failed' ? title : null);

  if (load.status !== 'failed') {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={palette.blue}
        style={styles.spinner}
      />
    );
  }
  return (
    <StateView
      icon="exclamation-circle"
      title={title}
      hint={t(`errors.${subject}Hint`)}
      action={{ label: t('common.retry'), onPress: load.retry }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: 60 },
});
