import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Pair } from '@/components/ui/Pair';
import { Sheet } from '@/components/ui/Sheet';
import { SheetScroll } from '@/components/ui/SheetScroll';
import { useUserData } from '@/context/UserDataContext';
import { useAttempt } from '@/hooks/useAttempt';
import { discardLostText, restoreLostText } from '@/services/userData/notes';
import type { KnownMedicine } from '@/services/userData/savedMedicines';

interface LostTextProps {
  medicine: KnownMedicine;
  text: string;
  saveCurrent: () => Promise<boolean>;
  onRestored: () => void;
}

/** Offers back a text that lost to an edit made on another device. */
export function LostText({ medicine, text, saveCurrent, onRestored }: LostTextProps) {
  const { t } = useTranslation();
  const { store } = useUserData();
  const { attempt } = useAttempt();
  const [isOpen, setIsOpen] = useState(false);

  async function restore() {
    setIsOpen(false);
    if ((await saveCurrent()) && (await attempt(restoreLostText(store, medicine, text))))
      onRestored();
  }

  function discard() {
    setIsOpen(false);
    void attempt(discardLostText(store, medicine.aic, text));
  }

  return (
    <>
      <Banner tone="amber" title={t('notes.otherVersion')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={t('notes.otherVersionTitle')}
          height="65%"
          onClose={() => setIsOpen(false)}
          footer={
            <Pair>
              <Button look="tinted" tone="red" label={t('common.discard')} onPress={discard} />
              <Button label={t('notes.restore')} onPress={restore} />
            </Pair>
          }
        >
          <SheetScroll>
            <AppText variant="small" colour="grey">
              {t('notes.otherVersionHint')}
            </AppText>
            <AppText selectable>{text}</AppText>
          </SheetScroll>
        </Sheet>
      )}
    </>
  );
}
