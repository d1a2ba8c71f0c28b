import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UserDataGate } from '@/components/shell/UserDataGate';
import { IconButton } from '@/components/ui/IconButton';
import { ManageButtons } from '@/components/ui/ManageButtons';
import { NamePrompt } from '@/components/ui/NamePrompt';
import { Row } from '@/components/ui/Row';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useUserData } from '@/context/UserDataContext';
import { useLabels } from '@/hooks/useLabels';
import { createLabel, deleteLabel, renameLabel } from '@/services/userData/labels';

export default function LabelsRoute() {
  const { t } = useTranslation();
  const { store } = useUserData();
  const labels = useLabels();
  const [isNaming, setIsNaming] = useState(false);

  return (
    <Screen
      title={t('favourites.labels')}
      actions={
        <IconButton
          icon="plus"
          label={t('favourites.newLabel')}
          onPress={() => setIsNaming(true)}
        />
      }
    >
      <UserDataGate>
        <RowList
          items={labels}
          keyOf={({ id }) => id}
          renderItem={(label) => (
            <Row
              icon="tag"
              title={label.name}
              subtitle={t('favourites.medicines', { count: label.medicineKeys.size })}
              buttons={
                <ManageButtons
                  key={label.id}
                  name={label.name}
                  consequence={t('favourites.deleteLabelText')}
                  onRename={(name) => renameLabel(store, label, name)}
                  onDelete={() => deleteLabel(store, label)}
                />
              }
            />
          )}
          empty={
            <StateView
              icon="tags"
              title={t('favourites.noLabels')}
              hint={t('favourites.emptyHint')}
              action={{ label: t('favourites.firstLabel'), onPress: () => setIsNaming(true) }}
            />
          }
        />
        {isNaming && (
          <NamePrompt
            title={t('favourites.newLabel')}
            onSave={(name) => createLabel(store, name)}
            onClose={() => setIsNaming(false)}
          />
        )}
      </UserDataGate>
    </Screen>
  );
}
