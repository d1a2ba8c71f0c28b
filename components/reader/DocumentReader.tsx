import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PackTitle } from '@/components/medicine/PackTitle';
import { LoadedScreen } from '@/components/shell/LoadedScreen';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { StateView } from '@/components/ui/StateView';
import { MAX_QUERY_LENGTH } from '@/constants/limits';
import type { DocumentKind } from '@/constants/vocabulary';
import { useLookup } from '@/hooks/useLookup';
import { holdsSeveralLeaflets, readDocument } from '@/services/catalogue/documents';
import type { Medicine } from '@/services/catalogue/medicine';
import { describeEdition, documentTitle } from '@/services/documentWording';
import { OfficialLink } from './OfficialLink';
import { Reader } from './Reader';

interface DocumentReaderProps {
  medicine: Medicine;
  kind: DocumentKind;
}

export function DocumentReader({ medicine, kind }: DocumentReaderProps) {
  const { t } = useTranslation();
  const { find = '' } = useLocalSearchParams<{ find?: string }>();
  const id = medicine[`${kind}Id`];
  const load = useLookup(readDocument, id);
  const title = documentTitle(medicine, kind, t);
  const officialLink = <OfficialLink url={medicine[`${kind}Url`]} />;

  if (id === null) {
    return (
      <Screen title={title}>
        <ScrollPage>
          <PackTitle product={medicine} />
          <StateView
            icon="file-text-o"
            title={t('reader.missing')}
            hint={t('reader.missingHint')}
          />
          {officialLink}
        </ScrollPage>
      </Screen>
    );
  }
  return (
    <LoadedScreen load={load}>
      {(document) => (
        <Reader
          title={title}
          prose={document}
          openAt={String(find).slice(0, MAX_QUERY_LENGTH)}
          footer={officialLink}
        >
          <PackTitle product={medicine} />
          <AppText variant="caption" colour="grey">
            {describeEdition(document, t)}
          </AppText>
          {holdsSeveralLeaflets(document) && (
            <Banner tone="amber" text={t('reader.severalLeaflets')} />
          )}
        </Reader>
      )}
    </LoadedScreen>
  );
}
