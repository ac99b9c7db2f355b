import { useState, type ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, IconButton, type SchemaForm, type TextFieldProps } from '../../ui';

type CredentialFieldProps<Input extends FieldValues, Output> = Partial<TextFieldProps> & {
  form: SchemaForm<Input, Output>;
  name: Path<Input>;
  isOptional?: boolean;
};

export function EmailField<Input extends FieldValues, Output>(props: CredentialFieldProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
): ReactNode {
  const { t } = useTranslation('accounts');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('password')}
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={props.form.submit}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          color="textMuted"
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
