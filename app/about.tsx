import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { Section } from '@/components/ui/Section';
import { SPACE } from '@/constants/theme';
import { useCatalogue } from '@/context/CatalogueContext';
import { useServices } from '@/context/ServicesContext';

export default function AboutRoute() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const meta = useCatalogue().value?.meta;

  return (
    <Screen title={t('about.title')}>
      <ScrollPage>
        <View style={styles.identity}>
          <Logo size={80} />
          <AppText role="heading" variant="display">
            {t('common.appName')}
          </AppText>
          <AppText variant="small" colour="grey">
            {t('about.version', { app: appVersion ?? '–', data: meta?.version ?? '–' })}
          </AppText>
        </View>
        <Banner tone="blue" title={t('about.adviceTitle')} text={t('about.adviceText')} />
        <Section title={t('about.sources')}>
          {meta?.sources.map(({ name, licence }) => (
            <Row
              key={name}
              icon="book"
              title={name}
              subtitle={licence === null ? t('about.noLicence') : t('about.licence', { licence })}
            />
          ))}
        </Section>
        <Section title={t('about.privacy')}>
          <Row
            icon="lock"
            tone="green"
            title={t('about.staysTitle')}
            subtitle={t('about.staysText')}
          />
          <Row icon="cloud" title={t('about.leavesTitle')} subtitle={t('about.leavesText')} />
        </Section>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACE.tight },
});
