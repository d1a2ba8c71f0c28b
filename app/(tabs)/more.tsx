import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RemindersOffNotice } from '@/components/cabinet/RemindersOffNotice';
import { BackupSection } from '@/components/more/BackupSection';
import { DataDateSection } from '@/components/more/DataDateSection';
import { NotificationsRow } from '@/components/more/NotificationsRow';
import { SyncSection } from '@/components/more/SyncSection';
import { CorruptRecordsNotice } from '@/components/shell/CorruptRecordsNotice';
import { UserDataGate } from '@/components/shell/UserDataGate';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Section } from '@/components/ui/Section';

export default function MoreTab() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen title={t('tabs.more')} leading={null}>
      <ScrollPage>
        <CorruptRecordsNotice />
        <RemindersOffNotice />
        <DataDateSection />
        <Section title={t('more.tools')}>
          <Row
            icon="random"
            tone="amber"
            title={t('check.title')}
            onPress={() => router.push('/check')}
          />
          <Row
            icon="folder"
            title={t('folders.title')}
            onPress={() => router.push('/smart-folders')}
          />
          <Row
            icon="pencil"
            tone="green"
            title={t('notes.title')}
            onPress={() => router.push('/notes')}
          />
          <Row
            icon="history"
            tone="purple"
            title={t('history.title')}
            onPress={() => router.push('/history')}
          />
        </Section>
        <UserDataGate>
          <SyncSection />
          <BackupSection />
        </UserDataGate>
        <Section title={t('common.appName')}>
          <Row
            icon="shopping-bag"
            tone="green"
            title={t('store.title')}
            subtitle={t('store.rowHint')}
            onPress={() => router.push('/store')}
          />
          <NotificationsRow />
          <Row icon="info" title={t('about.title')} onPress={() => router.push('/about')} />
        </Section>
      </ScrollPage>
    </Screen>
  );
}
