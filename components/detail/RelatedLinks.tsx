import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { isParapharmacy } from '@/constants/vocabulary';
import type { Medicine } from '@/services/catalogue/medicine';
import { describeSubstances } from '@/services/catalogue/related';

interface RelatedLinksProps {
  medicine: Medicine;
}

export function RelatedLinks({ medicine }: RelatedLinksProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { aic, atcCode, manufacturerId, substances } = medicine;

  return (
    <Section title={t('related.title')}>
      {medicine.groupId !== null && (
        <Row
          icon="clone"
          title={t('related.group')}
          subtitle={medicine.groupLabel}
          onPress={() => router.push(`/medicine/${aic}/same-group`)}
        />
      )}
      {substances.length > 0 && (
        <Row
          icon="flask"
          title={t('related.ingredient')}
          subtitle={describeSubstances(medicine)}
          subtitleLines={2}
          onPress={() => router.push(`/medicine/${aic}/same-ingredient`)}
        />
      )}
      {atcCode !== null && !isParapharmacy(medicine.category) && (
        <Row
          icon="sitemap"
          title={t('related.atc')}
          subtitle={atcCode}
          onPress={() => router.push(`/atc/${atcCode}`)}
        />
      )}
      {manufacturerId !== null && (
        <Row
          icon="industry"
          title={t('related.manufacturer')}
          subtitle={medicine.manufacturer}
          onPress={() => router.push(`/manufacturers/${manufacturerId}`)}
        />
      )}
    </Section>
  );
}
