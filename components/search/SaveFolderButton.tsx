import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { NamePrompt } from '@/components/ui/NamePrompt';
import { useShowToast } from '@/context/ToastContext';
import { useUserData } from '@/context/UserDataContext';
import type { Query } from '@/services/catalogue/search';
import { createSmartFolder } from '@/services/userData/smartFolders';

interface SaveFolderButtonProps {
  query: Query;
}

export function SaveFolderButton({ query }: SaveFolderButtonProps) {
  const { t } = useTranslation();
  const { store } = useUserData();
  const showToast = useShowToast();
  const [isNaming, setIsNaming] = useState(false);

  async function save(name: string) {
    await createSmartFolder(store, name, query);
    showToast({ message: t('folders.saved') });
  }

  return (
    <>
      <Button
        look="text"
        icon="folder-o"
        label={t('folders.save')}
        onPress={() => setIsNaming(true)}
      />
      {isNaming && (
        <NamePrompt
          title={t('folders.new')}
          initialName={query.text}
          onSave={save}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
