import { listMissingFields, listVisibleFields } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { getEditBase } from '../../memos/edit-base';
import { Button, Stack } from '../../ui';
import { useDigitalForm, useHasFormDraft } from './form-state';
import { useStartFormSigning } from './FormSigningProvider';

/** Fills a digital form, or adds a signature to a complete one. */
export function FormActions({ memo }: { memo: DisplayedMemo }): ReactNode {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const startSigning = useStartFormSigning();
  const form = useDigitalForm(memo);
  const hasDraft = useHasFormDraft(memo.id);
  if (!form) return null;

  const { fields, answers, signatures } = form;
  const openFields = listVisibleFields(fields, answers).filter(
    ({ id, type }) => type === 'signature' && !signatures.some(({ fieldId }) => fieldId === id),
  );
  const signableFields = !hasDraft && listMissingFields(fields, answers).length === 0 ? openFields : [];
  // Entries made before a colleague signed can still be saved. The server stores them as a conflict copy.
  const canFill = signatures.length === 0 || hasDraft;
  if (!canFill && signableFields.length === 0) return null;
  return (
    <Stack gap="sm">
      {canFill && (
        <Button
          label={t(hasDraft ? 'openDraft' : 'fill')}
          icon="clipboard-list"
          variant="secondary"
          onPress={() => navigation.navigate('EditForm', { memoId: memo.id })}
        />
      )}
      {signableFields.map((field) => (
        <Button
          key={field.id}
          label={t('signAs', { label: field.label })}
          icon="signature"
          variant="secondary"
          onPress={() => startSigning({ memoId: memo.id, fields, field, base: getEditBase(memo) })}
        />
      ))}
    </Stack>
  );
}
