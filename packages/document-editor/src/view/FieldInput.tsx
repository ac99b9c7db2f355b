import { LIMITS } from '@project-documentation/domain';
import { useCallback, type ChangeEvent, type KeyboardEvent, type ReactNode } from 'react';
import { getFieldFontSize } from '../mark-geometry';
import type { PdfField } from '../pdfium';
import { getBoxStyle } from './box-style';
import { useOptimisticText } from './use-optimistic-text';

interface FieldInputProps {
  field: PdfField;
  value: string | boolean;
  /** In points. */
  pageHeight: number;
  /** CSS pixels per point. */
  scale: number;
  isEditable: boolean;
  isActive: boolean;
  onChange: (value: string | boolean) => void;
  onFocus: () => void;
  onStep: (direction: 'next' | 'previous') => void;
}

/** Covers a widget of the PDF with an input that holds its current value. */
export function FieldInput({
  field,
  value,
  pageHeight,
  scale,
  isEditable,
  isActive,
  onChange,
  onFocus,
  onStep,
}: FieldInputProps): ReactNode {
  const [text, setText] = useOptimisticText(String(value));
  const focusWhenActive = useCallback(
    (element: HTMLElement | null) => {
      if (isActive) element?.focus({ preventScroll: true });
    },
    [isActive],
  );

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Enter' && field.type === 'text') onStep('next');
  }

  function handleTextChange({ target }: ChangeEvent<HTMLInputElement | HTMLTextAreaElement | HTMLSelectElement>): void {
    setText(target.value);
    onChange(target.value);
  }

  const commonProps = {
    ref: focusWhenActive,
    className: 'editor-field',
    'aria-label': field.label,
    disabled: !isEditable,
    style: { ...getBoxStyle(field.box), fontSize: getFieldFontSize(field.box.height * pageHeight) * scale },
    onFocus,
    onKeyDown: handleKeyDown,
  };

  if (field.type === 'checkbox' || field.type === 'radio') {
    // Boxes that share a name exclude each other, so a ticked one is identified by its option.
    const option = field.options[0] || true;
    const isChecked = value === true || value === option;
    return (
      <input {...commonProps} type={field.type} checked={isChecked} onChange={() => onChange(!isChecked && option)} />
    );
  }
  if (field.type === 'dropdown') {
    return (
      <select {...commonProps} value={text} onChange={handleTextChange}>
        {[...new Set(['', ...field.options, text])].map((option) => (
          <option key={option} value={option}>
            {option}
          </option>
        ))}
      </select>
    );
  }
  const textProps = {
    value: text,
    maxLength: field.maxLength ?? LIMITS.maxDescriptionLength,
    onChange: handleTextChange,
  };
  if (field.type === 'multiline') return <textarea {...commonProps} {...textProps} />;
  return <input {...commonProps} {...textProps} enterKeyHint="next" />;
}
