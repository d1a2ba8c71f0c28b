import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Badge, type BadgeLook } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Wrap } from '@/components/ui/Wrap';
import type { Severity } from '@/constants/vocabulary';
import type { Verdict } from '@/services/catalogue/interactions';
import { describeRuleOrigin } from '@/services/interactionWording';

const LOOKS: Record<Severity, BadgeLook> = {
  major: { icon: 'exclamation-triangle', tone: 'red' },
  moderate: { icon: 'exclamation-circle', tone: 'amber' },
  minor: { icon: 'info-circle', tone: 'blue' },
};

interface InteractionCardProps {
  title: string;
  verdict: Verdict;
  children?: ReactNode;
}

export function InteractionCard({ title, verdict, children }: InteractionCardProps) {
  const { t, i18n } = useTranslation();

  return (
    <Card>
      <AppText role="heading" variant="strong">
        {title}
      </AppText>
      <Wrap>
        <Badge {...LOOKS[verdict.severity]} label={t(`vocabulary.severity.${verdict.severity}`)} />
        {verdict.isContraindicated && (
          <Badge icon="ban" tone="red" label={t('interactions.contraindicated')} />
        )}
      </Wrap>
      {children}
      {verdict.rules.map((rule) => (
        <Fragment key={rule.ruleId}>
          <AppText selectable variant="small" accessibilityLanguage={rule.language}>
            {rule.text}
          </AppText>
          <AppText variant="caption" colour="grey">
            {describeRuleOrigin(rule, i18n)}
          </AppText>
        </Fragment>
      ))}
    </Card>
  );
}
