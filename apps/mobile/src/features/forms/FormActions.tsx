import { listMissingFields, listVisibleFields, type FormField } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { getEditBase } from '../../memos/edit-base';
import type { EditBase } from '../../outbox/changes';
import { createEdit } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { Button, Stack, useDialogs } from '../../ui';
import { useDigitalForm, useHasFormDraft } from './form-state';
import { FormSignaturePad } from './FormSignaturePad';

/** Fills a digital form, or adds a signature to a complete one. */
export function FormActions({ memo }: { memo: DisplayedMemo }): ReactNode {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const account = useAccount();
  const { runAction } = useDialogs();
  const form = useDigitalForm(memo);
  // The base is fixed when the pad opens: a signature belongs to the answers that its signer saw.
  const [signing, setSigning] = useState<{ field: FormField; base: EditBase } | null>(null);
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
          onPress={() => setSigning({ field, base: getEditBase(memo) })}
        />
      ))}
      {signing && (
        <FormSignaturePad
          fields={fields}
          field={signing.field}
          onSign={(signature) => runAction(() => createEdit(account, memo.id, signing.base, [signature]))}
          onClose={() => setSigning(null)}
        />
      )}
    </Stack>
  );
}
