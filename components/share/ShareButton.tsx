import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { ShareSheet, type ShareSheetProps } from './ShareSheet';

interface ShareButtonProps<Part extends string> extends Omit<ShareSheetProps<Part>, 'onClose'> {
  look: 'tinted' | 'onHeader';
}

export function ShareButton<Part extends string>({ look, ...sheet }: ShareButtonProps<Part>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="share-alt"
        look={look}
        label={t('share.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShareSheet {...sheet} onClose={() => setIsOpen(false)} />}
    </>
  );
}
