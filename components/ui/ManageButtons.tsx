import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '@/hooks/useAttempt';
import { ConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { NamePrompt } from './NamePrompt';

interface ManageButtonsProps {
  name: string;
  /** What deleting it will do. */
  consequence: string;
  onRename: (name: string) => Promise<unknown>;
  onDelete: () => Promise<unknown>;
  look?: 'bare' | 'onHeader';
}

/** Rename and delete, each with its dialog. In a list, key it by what it manages. */
export function ManageButtons({
  name,
  consequence,
  onRename,
  onDelete,
  look = 'bare',
}: ManageButtonsProps) {
  const { t } = useTranslation();
  const { attempt } = useAttempt();
  const [dialog, setDialog] = useState<'rename' | 'delete'>();
  const close = () => setDialog(undefined);

  return (
    <>
      <IconButton
        icon="pencil"
        look={look}
        label={t('common.renameNamed', { name })}
        onPress={() => setDialog('rename')}
      />
      <IconButton
        icon="trash"
        look={look}
        label={t('common.deleteNamed', { name })}
        onPress={() => setDialog('delete')}
      />
      {dialog === 'rename' && (
        <NamePrompt
          title={t('common.rename')}
          initialName={name}
          onSave={onRename}
          onClose={close}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('common.deleteQuestion', { name })}
          text={consequence}
          confirmLabel={t('common.delete')}
          onConfirm={() => attempt(onDelete())}
          onClose={close}
        />
      )}
    </>
  );
}
