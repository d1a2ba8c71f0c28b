import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryList } from '@/components/history/HistoryList';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useUserData } from '@/context/UserDataContext';
import { useAttempt } from '@/hooks/useAttempt';
import { clearHistory } from '@/services/userData/history';

export default function HistoryRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const { store } = useUserData();
  const { attempt } = useAttempt();
  const [isClearing, setIsClearing] = useState(false);

  return (
    <Screen title={t('history.title')}>
      <HistoryList
        header={
          <Section>
            <Row
              icon="trash"
              tone="red"
              title={t('history.clear')}
              trailing={null}
              onPress={() => setIsClearing(true)}
            />
          </Section>
        }
        onRepeat={({ id }) => router.push(`/history/${id}`)}
      />
      {isClearing && (
        <ConfirmDialog
          title={t('history.clearQuestion')}
          text={t('history.clearText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => attempt(clearHistory(store))}
          onClose={() => setIsClearing(false)}
        />
      )}
    </Screen>
  );
}
