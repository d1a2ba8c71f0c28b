import { useTranslation } from 'react-i18next';
import { PackTitle } from '@/components/medicine/PackTitle';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Pair } from '@/components/ui/Pair';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { Wrap } from '@/components/ui/Wrap';
import { MAX_COUNT, MAX_LOT_LENGTH, MAX_PRODUCT_NAME_LENGTH } from '@/constants/limits';
import { CUSTOM_TYPES } from '@/constants/vocabulary';
import type { ItemField, ItemForm } from '@/services/cabinets/itemForm';
import type { MedicineReference } from '@/services/userData/savedMedicines';
import { DateField } from './DateField';

const COUNT_INPUT = { keyboardType: 'number-pad', maxLength: String(MAX_COUNT).length } as const;

interface ItemFieldsProps {
  pack: MedicineReference | undefined;
  form: ItemForm;
  invalid: ItemField[];
  onChange: (form: ItemForm) => void;
}

export function ItemFields({ pack, form, invalid, onChange }: ItemFieldsProps) {
  const { t } = useTranslation();

  const field = (name: ItemField) => ({
    label: t(`cabinets.field.${name}`),
    value: form[name],
    onChangeText: (text: string) => onChange({ ...form, [name]: text }),
    error: invalid.includes(name) ? t(`cabinets.invalid.${name}`, { max: MAX_COUNT }) : undefined,
  });

  return (
    <>
      {pack ? (
        <PackTitle product={pack.medicine} />
      ) : (
        <Card>
          <TextField {...field('customName')} maxLength={MAX_PRODUCT_NAME_LENGTH} />
          <Wrap role="radiogroup">
            {CUSTOM_TYPES.map((customType) => (
              <Chip
                key={customType}
                role="radio"
                label={t(`cabinets.customType.${customType}`)}
                isSelected={form.customType === customType}
                onPress={() => onChange({ ...form, customType })}
              />
            ))}
          </Wrap>
        </Card>
      )}
      <Card>
        <DateField {...field('expiry')} unit="month" />
        <Pair>
          <TextField {...field('quantity')} {...COUNT_INPUT} selectTextOnFocus />
          <TextField
            {...field('lot')}
            maxLength={MAX_LOT_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Pair>
        <SwitchRow
          title={t('cabinets.opened')}
          subtitle={t('cabinets.openedHint')}
          isOn={form.isOpened}
          onChange={(isOpened) => onChange({ ...form, isOpened })}
        />
        {form.isOpened && <DateField {...field('openedOn')} unit="day" />}
        {form.isOpened && (
          <TextField {...field('lastsDays')} {...COUNT_INPUT} hint={t('cabinets.lastsHint')} />
        )}
      </Card>
    </>
  );
}
