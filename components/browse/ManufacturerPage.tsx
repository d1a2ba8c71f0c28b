import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineList } from '@/components/medicine/MedicineList';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useOpenLink } from '@/hooks/useOpenLink';
import { manufacturerListing, type Manufacturer } from '@/services/catalogue/manufacturers';
import { emailLink, phoneLink, webLink } from '@/utils/links';

interface ManufacturerPageProps {
  manufacturer: Manufacturer;
}

export function ManufacturerPage({ manufacturer }: ManufacturerPageProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const listing = useMemo(() => manufacturerListing(manufacturer), [manufacturer]);
  const { name, phone, email } = manufacturer;
  const website = webLink(manufacturer.web);

  return (
    <Screen title={t('sheet.field.manufacturer')}>
      <MedicineList
        listing={listing}
        header={
          <>
            <AppText role="heading" variant="heading">
              {name}
            </AppText>
            <Section>
              {phone !== null && (
                <Row
                  role="link"
                  icon="phone"
                  tone="green"
                  title={t('browse.call')}
                  subtitle={phone}
                  onPress={() => openLink(phoneLink(phone))}
                />
              )}
              {email !== null && (
                <Row
                  role="link"
                  icon="envelope"
                  title={t('browse.email')}
                  subtitle={email}
                  onPress={() => openLink(emailLink(email))}
                />
              )}
              {website !== null && (
                <Row
                  role="link"
                  icon="globe"
                  tone="purple"
                  title={t('browse.website')}
                  subtitle={website}
                  onPress={() => openLink(website)}
                />
              )}
            </Section>
          </>
        }
      />
    </Screen>
  );
}
