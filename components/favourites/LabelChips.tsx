import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useLookup } from '@/hooks/useLookup';
import type { LabelledList } from '@/hooks/useStarredMedicines';
import { listsWithWarnings } from '@/services/interactionCheck';

interface LabelChipsProps {
  lists: LabelledList[];
  selectedId: string | undefined;
  onSelect: (id: string | undefined) => void;
}

export function LabelChips({ lists, selectedId, onSelect }: LabelChipsProps) {
  const { t } = useTranslation();
  const warned = useLookup(listsWithWarnings, lists).value;

  return (
    <ChipRow
      items={[{ id: undefined, name: t('favourites.all') }, ...lists]}
      keyOf={({ id }) => id ?? 'all'}
      renderChip={({ id, name }) => {
        const hasWarnings = id !== undefined && warned?.has(id);
        return (
          <Chip
            role="radio"
            label={name}
            spokenLabel={hasWarnings ? t('favourites.labelHasWarnings', { name }) : name}
            icon={hasWarnings ? 'exclamation-triangle' : undefined}
            iconTone="amber"
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        );
      }}
    />
  );
}
