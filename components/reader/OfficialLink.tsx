import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useOpenLink } from '@/hooks/useOpenLink';
import { webLink } from '@/utils/links';

interface OfficialLinkProps {
  url: string | null;
}

export function OfficialLink({ url }: OfficialLinkProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const link = webLink(url);

  if (link === null) return null;
  return (
    <Section>
      <Row
        role="link"
        icon="external-link"
        title={t('reader.officialPdf')}
        subtitle={t('reader.needsConnection')}
        onPress={() => openLink(link)}
      />
    </Section>
  );
}
