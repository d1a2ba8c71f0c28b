import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MAX_FILE_MB } from '@/constants/limits';
import { SPACE } from '@/constants/theme';
import { useSync } from '@/context/SyncContext';
import { useAttempt } from '@/hooks/useAttempt';
import { describeSync } from '@/services/sync/syncWording';

const CLOUD_NAME = Platform.OS === 'android' ? 'Google Drive' : 'iCloud';

export function SyncSection() {
  const { t } = useTranslation();
  const { engine, state } = useSync();
  const { attempt } = useAttempt();
  const { problem, isRunning } = state;
  const { isOn } = state.settings;

  function nextStep() {
    const turnOn = () => attempt(engine.turnOn());
    if (problem === 'accountChanged') return { label: t('sync.useAccount'), onPress: turnOn };
    if (problem === 'signedOut')
      return { label: t('common.retry'), onPress: () => engine.signIn() };
    return { label: t(problem ? 'common.retry' : 'sync.now'), onPress: () => engine.syncNow() };
  }

  return (
    <Section title={t('sync.title')}>
      <SwitchRow
        icon="cloud"
        title={t('sync.switch', { cloud: CLOUD_NAME })}
        subtitle={describeSync(state, t)}
        isOn={isOn}
        onChange={(wanted) => attempt(wanted ? engine.turnOn() : engine.turnOff())}
      />
      <View style={styles.details}>
        <AppText variant="small" colour="grey">
          {t('sync.explanation', { cloud: CLOUD_NAME })}
        </AppText>
        {isOn && problem && (
          <Banner
            tone="amber"
            text={t(`sync.problem.${problem}`, { cloud: CLOUD_NAME, max: MAX_FILE_MB })}
          />
        )}
        {isOn && <Button look="tinted" isBusy={isRunning} {...nextStep()} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACE.between, paddingVertical: SPACE.between },
});
