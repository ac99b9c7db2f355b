import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { serverUrlSchema } from '../../runtime/settings';
import { Row, TextPromptSheet } from '../../ui';

export function ServerAddressRow({
  value,
  onChange,
}: {
  value: string;
  onChange: (serverUrl: string) => unknown;
}): ReactNode {
  const { t } = useTranslation('accounts');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row icon="server" title={t('serverAddress')} subtitle={value} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <TextPromptSheet
          title={t('serverAddress')}
          label={t('serverAddress')}
          hint={t('serverAddressHint')}
          schema={serverUrlSchema}
          initialValue={value}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmit={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
