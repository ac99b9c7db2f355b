import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, type FieldProps } from './Field';
import { ChoiceRow } from './Row';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionProps<Value> {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function RadioRows<Value>({ options, value, onChange }: OptionProps<Value>): ReactNode {
  return options.map((option, index) => (
    <ChoiceRow
      key={index}
      role="radio"
      title={option.label}
      subtitle={option.description}
      isChecked={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** One choice among options that open in a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionProps<Value> & FieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label;

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField {...fieldProps} valueLabel={valueLabel} placeholder={t('choose')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <RadioRows options={options} value={value} onChange={selectValue} />
        </Sheet>
      )}
    </>
  );
}
