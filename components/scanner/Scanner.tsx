import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineCard } from '@/components/medicine/MedicineCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { LoadState } from '@/components/ui/LoadState';
import { Screen } from '@/components/ui/Screen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useServices } from '@/context/ServicesContext';
import { usePermission } from '@/hooks/usePermission';
import { useScan, type OnPackFound } from '@/hooks/useScan';
import { LiveCamera } from './LiveCamera';
import { ManualEntry } from './ManualEntry';
import { NoCamera } from './NoCamera';
import { ScanNotice } from './ScanNotice';

interface ScannerProps {
  onFound: OnPackFound;
  onClose: () => void;
}

export function Scanner({ onFound, onClose }: ScannerProps) {
  const { t } = useTranslation();
  const { permission, ask } = usePermission(useServices().cameraPermission, 'ask');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { load, result, problem, read, reset } = useScan(onFound);

  const header = {
    title: t('scanner.title'),
    leading: <IconButton icon="close" label={t('common.close')} onPress={onClose} />,
  };
  const entry = (
    <>
      {problem && <ScanNotice problem={problem} />}
      <ManualEntry onSubmit={read} />
    </>
  );

  if (load.status === 'failed') {
    return (
      <Screen {...header}>
        <LoadState load={load} />
      </Screen>
    );
  }
  if (result && result.medicines.length > 1) {
    return (
      <Screen {...header}>
        <List
          items={result.medicines}
          keyOf={({ aic }) => aic}
          renderItem={(medicine) => (
            <MedicineCard medicine={medicine} onPress={() => onFound(medicine, result.box)} />
          )}
          header={<Banner tone="blue" text={t('scanner.several')} />}
          footer={<Button look="tinted" label={t('scanner.again')} onPress={reset} />}
        />
      </Screen>
    );
  }
  if (permission?.granted && !hasCameraFailed) {
    return (
      <LiveCamera onScan={read} onFailure={() => setHasCameraFailed(true)} onClose={onClose}>
        {entry}
      </LiveCamera>
    );
  }
  return (
    <Screen {...header}>
      <ScrollPage>
        <Card>{entry}</Card>
        {permission && (
          <NoCamera
            permission={permission}
            onAsk={ask}
            onRestart={() => setHasCameraFailed(false)}
          />
        )}
      </ScrollPage>
    </Screen>
  );
}
