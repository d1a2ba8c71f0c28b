import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CabinetCard } from '@/components/cabinet/CabinetCard';
import { ReadOnlyNotice } from '@/components/cabinet/ReadOnlyNotice';
import { CorruptRecordsNotice } from '@/components/shell/CorruptRecordsNotice';
import { UserDataGate } from '@/components/shell/UserDataGate';
import { LockedPage } from '@/components/store/LockedPage';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { NamePrompt } from '@/components/ui/NamePrompt';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useCabinets } from '@/context/CabinetsContext';

export default function CabinetsTab() {
  const { t } = useTranslation();
  const router = useRouter();
  const { cabinets, isEditable, editor } = useCabinets();
  const [isNaming, setIsNaming] = useState(false);

  async function createThenOpen(name: string) {
    router.push(`/cabinet/${await editor.createCabinet(name)}`);
  }

  return (
    <Screen
      title={t('tabs.cabinets')}
      leading={null}
      actions={
        isEditable && (
          <IconButton icon="plus" label={t('cabinets.new')} onPress={() => setIsNaming(true)} />
        )
      }
    >
      <UserDataGate>
        {isEditable || cabinets.length > 0 ? (
          <List
            items={cabinets}
            keyOf={({ id }) => id}
            renderItem={(cabinet) => <CabinetCard cabinet={cabinet} />}
            header={
              <>
                <CorruptRecordsNotice />
                <ReadOnlyNotice />
              </>
            }
            empty={
              <StateView
                icon="medkit"
                title={t('cabinets.empty')}
                hint={t('cabinets.emptyHint')}
                action={{ label: t('cabinets.first'), onPress: () => setIsNaming(true) }}
              />
            }
          />
        ) : (
          <LockedPage productId="cabinets" />
        )}
      </UserDataGate>
      {isNaming && (
        <NamePrompt
          title={t('cabinets.new')}
          initialName={cabinets.length === 0 ? t('cabinets.defaultName') : ''}
          onSave={createThenOpen}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
