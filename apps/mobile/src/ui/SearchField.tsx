import { LIMITS } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { TextField } from './Field';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      maxLength={LIMITS.maxTitleLength}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && <IconButton icon="x" color="textMuted" label={t('clear')} onPress={() => onChange('')} />
      }
    />
  );
}
