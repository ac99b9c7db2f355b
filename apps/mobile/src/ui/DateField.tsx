import { formatDate } from '@project-documentation/translations';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useLanguage } from '../i18n/use-language';
import { useDependencies } from '../runtime/hooks';
import { PickerField, type FieldProps } from './Field';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

interface DateFieldProps extends FieldProps {
  mode?: 'date' | 'time';
  /** yyyy-mm-dd or HH:mm. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** The value can be changed but not removed. */
  isRequired?: boolean;
  minimumDate?: string;
  maximumDate?: string;
}

export function DateField(props: DateFieldProps): ReactNode {
  const { mode = 'date', value, onChange, isRequired, minimumDate, maximumDate, ...fieldProps } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { DateTimePicker, clock } = useDependencies();
  const [isOpen, setIsOpen] = useState(false);
  const pickerValue = value ? parseISO(mode === 'date' ? value : `2000-01-01T${value}`) : new Date(clock.getTime());
  const selectDate = (date: Date): void => onChange(lightFormat(date, PATTERN_BY_MODE[mode]));

  function togglePicker(): void {
    // The inline picker of iOS reports no change when the user taps the value that it already shows.
    if (!isOpen && !value && Platform.OS === 'ios') selectDate(pickerValue);
    setIsOpen(!isOpen);
  }

  function clearValue(): void {
    setIsOpen(false);
    onChange(null);
  }

  return (
    <View>
      <PickerField
        placeholder={t('choose')}
        {...fieldProps}
        valueLabel={value && mode === 'date' ? formatDate(value, language) : (value ?? undefined)}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        onClear={isRequired ? undefined : clearValue}
        onPress={togglePicker}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={pickerValue}
          minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
          maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
          locale={language}
          onChange={selectDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
