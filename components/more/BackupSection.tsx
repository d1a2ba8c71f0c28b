import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { useUserData } from '@/context/UserDataContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import {
  describeBackupFailure,
  describeImport,
  exportBackup,
  importBackup,
} from '@/services/sync/backup';

export function BackupSection() {
  const { t } = useTranslation();
  const { files } = useServices();
  const { store } = useUserData();
  const [outcome, setOutcome] = useState<{ hasFailed: boolean; text: string }>();
  useAnnouncement(outcome?.text);

  function run(task: () => Promise<void>) {
    setOutcome(undefined);
    task().catch((error) => setOutcome({ hasFailed: true, text: describeBackupFailure(error, t) }));
  }

  async function pickThenImport() {
    const file = await files.pick();
    if (file)
      setOutcome({ hasFailed: false, text: describeImport(await importBackup(store, file), t) });
  }

  return (
    <Section title={t('backup.title')}>
      <Row
        icon="upload"
        tone="purple"
        title={t('backup.export')}
        subtitle={t('backup.exportHint')}
        onPress={() => run(() => exportBackup(store, files))}
      />
      <Row
        icon="download"
        tone="purple"
        title={t('backup.import')}
        subtitle={t('backup.importHint')}
        onPress={() => run(pickThenImport)}
      />
      {outcome?.hasFailed === true && (
        <Row icon="exclamation" tone="red" title={t('backup.failed')} subtitle={outcome.text} />
      )}
      {outcome?.hasFailed === false && (
        <Row icon="check" tone="green" title={t('backup.imported')} subtitle={outcome.text} />
      )}
    </Section>
  );
}
