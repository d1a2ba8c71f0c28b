import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLookup } from '@/hooks/useLookup';
import { countFilters } from '@/services/catalogue/filters';
import type { Query } from '@/services/catalogue/search';
import { suggest } from '@/services/catalogue/suggestions';

interface NoResultsProps {
  query: Query;
  onChange: (query: Query) => void;
}

export function NoResults({ query, onChange }: NoResultsProps) {
  const { t } = useTranslation();
  const load = useLookup(suggest, query);
  const suggestions = load.status === 'ready' ? load.value : undefined;
  useAnnouncement(t('search.noMatch'));

  return (
    <StateView icon="search" title={t('search.noMatch')} hint={t('search.noMatchHint')}>
      {countFilters(query.filters) > 0 && (
        <Button label={t('filters.clear')} onPress={() => onChange({ ...query, filters: {} })} />
      )}
      {suggestions?.otherModes.map((offer) => (
        <Button
          key={offer.query.mode}
          look="tinted"
          label={t('search.otherMode', {
            count: offer.total,
            mode: t(`search.mode.${offer.query.mode}`),
          })}
          onPress={() => onChange(offer.query)}
        />
      ))}
      {suggestions?.spellings.map((offer) => (
        <Button
          key={offer.query.text}
          look="tinted"
          label={t('search.didYouMean', { text: offer.query.text })}
          onPress={() => onChange(offer.query)}
        />
      ))}
    </StateView>
  );
}
