import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MedicineList } from '@/components/medicine/MedicineList';
import { AppText } from '@/components/ui/AppText';
import { RowList } from '@/components/ui/RowList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { atcName } from '@/services/atcWording';
import type { AtcLevel } from '@/services/catalogue/atcTree';
import { UNCLASSIFIED } from '@/utils/atcCode';
import { AtcRow } from './AtcRow';

interface AtcLevelPageProps {
  level: AtcLevel;
}

export function AtcLevelPage({ level }: AtcLevelPageProps) {
  const { t } = useTranslation();
  const { node, ancestors, children, ownPacks, ownCount } = level;

  const heading = (
    <View>
      {ancestors.length > 0 && (
        <AppText variant="caption" colour="grey">
          {ancestors.map((ancestor) => atcName(ancestor, t)).join(' › ')}
        </AppText>
      )}
      <AppText role="heading" variant="heading">
        {atcName(node, t)}
      </AppText>
    </View>
  );
  const childrenAbovePacks = children.length > 0 && (
    <>
      <Section>
        {children.map((child) => (
          <AtcRow key={child.code} node={child} />
        ))}
      </Section>
      <AppText role="heading" variant="strong">
        {t('browse.atThisLevel')}
      </AppText>
    </>
  );

  return (
    <Screen title={node.code === UNCLASSIFIED ? t('browse.atc') : `ATC ${node.code}`}>
      {ownCount === 0 ? (
        <RowList
          items={children}
          keyOf={({ code }) => code}
          renderItem={(child) => <AtcRow node={child} />}
          header={heading}
        />
      ) : (
        <MedicineList
          listing={ownPacks}
          header={
            <>
              {heading}
              {childrenAbovePacks}
            </>
          }
        />
      )}
    </Screen>
  );
}
