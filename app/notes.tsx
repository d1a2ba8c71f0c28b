import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PackCard } from '@/components/medicine/PackCard';
import { UserDataGate } from '@/components/shell/UserDataGate';
import { AppText } from '@/components/ui/AppText';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useAllNotes } from '@/hooks/useAllNotes';

// More than three lines can show, and far less than the phone would otherwise lay out.
const PREVIEW_LENGTH = 300;

export default function NotesRoute() {
  const { t } = useTranslation();
  const router = useRouter();
  const notes = useAllNotes();

  return (
    <Screen title={t('notes.title')}>
      <UserDataGate>
        <List
          items={notes}
          keyOf={({ medicineKey }) => medicineKey}
          renderItem={({ medicine, medicineKey, text, hasLostText }) => (
            <PackCard
              product={medicine}
              onPress={() => router.push(`/medicine/${medicineKey}/note`)}
            >
              <AppText variant="small" colour="grey" numberOfLines={3}>
                {text.slice(0, PREVIEW_LENGTH)}
              </AppText>
              {hasLostText && (
                <AppText variant="label" colour="amber">
                  {t('notes.hasOtherVersion')}
                </AppText>
              )}
            </PackCard>
          )}
          empty={<StateView icon="pencil" title={t('notes.empty')} hint={t('notes.emptyHint')} />}
        />
      </UserDataGate>
    </Screen>
  );
}
