import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { useUserData } from '@/context/UserDataContext';
import { useNote } from '@/hooks/useNote';

interface NoteRowProps {
  aic: string;
}

export function NoteRow({ aic }: NoteRowProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { text, lostTexts } = useNote(aic);
  const { loading } = useUserData();

  if (loading.status === 'failed') {
    return (
      <Row
        icon="exclamation"
        tone="red"
        title={t('errors.userDataTitle')}
        subtitle={t('common.retry')}
        onPress={loading.retry}
      />
    );
  }
  return (
    <Row
      icon="pencil"
      tone="amber"
      title={t(text === '' ? 'notes.add' : 'notes.mine')}
      value={lostTexts.length > 0 ? t('notes.hasOtherVersion') : undefined}
      subtitle={text}
      subtitleLines={6}
      onPress={() => router.push(`/medicine/${aic}/note`)}
    />
  );
}
