import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useToday } from '@/hooks/useToday';
import { lastDayOf, monthOf, toDay } from '@/utils/expiry';
import { formatDate } from '@/utils/format';
import { asTyped, readTypedExpiry } from '@/utils/typedDates';

const MAX_TYPED_LENGTH = 24;

interface DateFieldProps {
  label: string;
  unit: 'month' | 'day';
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

/** A date that can be typed as the box prints it, or chosen on the system's wheels. */
export function DateField({ unit, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const understood = readTypedExpiry(field.value);
  const shown = understood ?? today;
  // The picker has no month mode. From the 15th, turning the month never spills into another.
  const pickerDate = dayjs(unit === 'month' ? `${monthOf(shown)}-15` : shown).toDate();

  function pick(date: Date) {
    // Android's picker is a dialog that has just closed, while that of iOS stays in the form.
    if (Platform.OS === 'android') setIsPicking(false);
    field.onChangeText(asTyped(unit === 'month' ? monthOf(toDay(date)) : toDay(date)));
  }

  function togglePicker() {
    Keyboard.dismiss();
    setIsPicking(!isPicking);
    // The wheels of iOS report only a change, so the date that they open on is entered now.
    if (Platform.OS === 'ios' && field.value === '') pick(pickerDate);
  }

  return (
    <View>
      <TextField
        {...field}
        placeholder={t(`cabinets.placeholder.${unit}`)}
        hint={understood === null ? undefined : formatDate(t, lastDayOf(understood))}
        maxLength={MAX_TYPED_LENGTH}
        keyboardType={Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation'}
        autoCorrect={false}
      >
        <IconButton
          icon="calendar"
          label={t('cabinets.choose', { field: field.label })}
          isSelected={isPicking}
          onPress={togglePicker}
        />
      </TextField>
      {isPicking && (
        <DateTimePicker
          mode="date"
          display="spinner"
          value={pickerDate}
          style={styles.wheels}
          onValueChange={(_, date) => pick(date)}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
