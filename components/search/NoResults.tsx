import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { StateView } from '@/components/ui/StateView';
import { useCatalogueQuery } from '@/hooks/useCatalogueQuery';
import type { Catalogue } from '@/services/catalogue/catalogue';
import type { Query } from '@/services/catalogue/search';
import { suggest } from '@/services/catalogue/suggestions';

interface NoResultsProps {
  query: Query;
  onChange: (query: Query) => void;
}

export function NoResults({ query, onChange }: NoResultsProps) {
  const { t } = useTranslation();
  const load = useCatalogueQuery(
    useCallback((catalogue: Catalogue) => suggest(catalogue, query), [query]),
  );
  const suggestions = load.status === 'ready' ? load.value : undefined;

  return (
    <StateView icon="search" title={t('search.noMatch')} hint={t('search.noMatchHint')}>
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
