import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { UserDataGate } from '@/components/shell/UserDataGate';
import { ManageButtons } from '@/components/ui/ManageButtons';
import { Row } from '@/components/ui/Row';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useUserData } from '@/context/UserDataContext';
import { useLookup } from '@/hooks/useLookup';
import { useRecords } from '@/hooks/useRecords';
import { describeModeAndFilters } from '@/services/queryWording';
import { sortedByName } from '@/services/userData/names';
import {
  countSmartFolders,
  deleteSmartFolder,
  renameSmartFolder,
  type SmartFolder,
} from '@/services/userData/smartFolders';

export default function SmartFoldersRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const { store } = useUserData();
  const folders = useRecords('smartFolder');
  const totals = useLookup(countSmartFolders, folders).value;

  function renderFolder(folder: SmartFolder) {
    const count = totals?.get(folder.id);
    const total = count === undefined ? '…' : t('search.total', { count });
    return (
      <Row
        icon="folder"
        title={folder.name}
        subtitle={`${total}\n${describeModeAndFilters(folder.query, t)}`}
        onPress={() => router.push(`/smart-folders/${folder.id}`)}
        buttons={
          <ManageButtons
            key={folder.id}
            name={folder.name}
            consequence={t('folders.deleteText')}
            onRename={(name) => renameSmartFolder(store, folder, name)}
            onDelete={() => deleteSmartFolder(store, folder)}
          />
        }
      />
    );
  }

  return (
    <Screen title={t('folders.title')}>
      <UserDataGate>
        <RowList
          items={sortedByName(folders)}
          keyOf={({ id }) => id}
          renderItem={renderFolder}
          empty={
            <StateView
              icon="folder-open-o"
              title={t('folders.empty')}
              hint={t('folders.emptyHint')}
            />
          }
        />
      </UserDataGate>
    </Screen>
  );
}
