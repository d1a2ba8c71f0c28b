import { useTranslation } from 'react-i18next';
import type { PickMethod } from '@/components/medicine/MedicinePicker';
import { IconButton } from '@/components/ui/IconButton';
import { Pair } from '@/components/ui/Pair';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Tile } from '@/components/ui/Tile';
import type { KnownMedicine } from '@/services/userData/savedMedicines';

interface CheckedMedicinesProps {
  medicines: KnownMedicine[];
  onAdd: (method: PickMethod) => void;
  onRemove: (aic: string) => void;
}

export function CheckedMedicines({ medicines, onAdd, onRemove }: CheckedMedicinesProps) {
  const { t } = useTranslation();

  return (
    <>
      <Pair>
        <Tile
          icon="search"
          tone="blue"
          label={t('check.addBySearch')}
          onPress={() => onAdd('search')}
        />
        <Tile
          icon="camera"
          tone="purple"
          label={t('check.addByScan')}
          onPress={() => onAdd('scan')}
        />
      </Pair>
      <Section>
        {medicines.map(({ aic, name, pack }) => (
          <Row
            key={aic}
            title={name}
            subtitle={pack}
            buttons={
              <IconButton
                icon="close"
                look="bare"
                label={t('common.removeNamed', { name })}
                onPress={() => onRemove(aic)}
              />
            }
          />
        ))}
      </Section>
    </>
  );
}
