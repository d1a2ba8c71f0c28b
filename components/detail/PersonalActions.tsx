import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AddToCabinetRow } from '@/components/cabinet/AddToCabinetRow';
import { NoteRow } from '@/components/notes/NoteRow';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { useCatalogueQuery } from '@/hooks/useCatalogueQuery';
import type { Catalogue } from '@/services/catalogue/catalogue';
import type { Medicine } from '@/services/catalogue/medicine';
import { addablePass, type WalletPass } from '@/services/wallet';

interface PersonalActionsProps {
  medicine: Medicine;
}

export function PersonalActions({ medicine }: PersonalActionsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { wallet } = useServices();
  const showToast = useShowToast();
  const pass = useCatalogueQuery(
    useCallback(
      (catalogue: Catalogue) => addablePass(catalogue, medicine, wallet, t),
      [medicine, wallet, t],
    ),
  ).value;

  function addToWallet(wanted: WalletPass) {
    wallet.add(wanted).then(
      (isAdded) => isAdded && showToast({ message: t('wallet.added') }),
      () => showToast({ message: t('wallet.failed') }),
    );
  }

  return (
    <Section>
      <NoteRow aic={medicine.aic} />
      <AddToCabinetRow aic={medicine.aic} />
      <Row
        icon="barcode"
        tone="purple"
        title={t('wallet.showCard')}
        onPress={() => router.push(`/medicine/${medicine.aic}/card`)}
      />
      {pass && (
        <Row
          icon="credit-card"
          tone="green"
          title={t('wallet.add')}
          onPress={() => addToWallet(pass)}
        />
      )}
    </Section>
  );
}
