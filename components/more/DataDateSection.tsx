import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { STALE_DATA_MONTHS } from '@/constants/limits';
import { useCatalogue } from '@/context/CatalogueContext';
import { useToday } from '@/hooks/useToday';
import { isStale } from '@/services/catalogue/dataAge';
import { formatDate } from '@/utils/format';

export function DataDateSection() {
  const { t } = useTranslation();
  const today = useToday();
  const meta = useCatalogue().value?.meta;

  return (
    <>
      {meta && isStale(meta, today) && (
        <Banner
          tone="amber"
          title={t('more.staleTitle', { months: STALE_DATA_MONTHS })}
          text={t('more.staleHint')}
        />
      )}
      <Section>
        <Row
          icon="database"
          title={t('more.dataDate')}
          subtitle={meta ? formatDate(t, meta.dataDate) : t('common.notKnown')}
        />
      </Section>
    </>
  );
}
