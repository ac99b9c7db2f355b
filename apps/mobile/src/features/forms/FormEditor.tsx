import {
  buildAnswerOperations,
  findFormTemplateVersion,
  formAnswerSchema,
  getFormAnswers,
  isValidAnswer,
  LIMITS,
  listMissingFields,
  normalizeAnswers,
  type EditOperation,
  type Folder,
  type FormAnswer,
  type FormAnswers,
  type FormField,
} from '@project-documentation/domain';
import { describeFieldError } from '@project-documentation/translations';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import type { EditBase } from '../../outbox/changes';
import { useManifest } from '../../runtime/hooks';
import { useDraft } from '../../runtime/use-draft';
import { Button, FormScreen, Header, LoadingState, RestoredDraftBanner, useDialogs } from '../../ui';
import { FormInputs } from './FormInputs';
import { FormSignaturePad } from './FormSignaturePad';

export interface FormDraft {
  memoId: string;
  /** A restored draft keeps its template version, also when the template has changed since. */
  templateVersionId: string;
  /** What the user saw when the editor opened. Null for a new form. */
  base: EditBase | null;
  answers: FormAnswers;
}

interface FormEditorProps {
  draftKey: string;
  initialDraft: FormDraft;
  folder: Folder;
  onSave: (draft: FormDraft, operations: EditOperation[]) => Promise<void>;
  onSaved: (memoId: string) => void;
}

const isStorable = (field: FormField, answer: FormAnswer = null): boolean =>
  isValidAnswer(field, answer) && formAnswerSchema.safeParse(answer).success;

export function FormEditor({ draftKey, initialDraft, folder, onSave, onSaved }: FormEditorProps): ReactNode {
  const { t } = useTranslation(['forms', 'common']);
  const language = useLanguage();
  const { showError, showWarning } = useDialogs();
  const draft = useDraft(draftKey, useState(initialDraft)[0]);
  const template = findFormTemplateVersion(useManifest()?.formTemplates ?? [], draft.value.templateVersionId);
  const [hasTyped, setHasTyped] = useState(false);
  const [attempt, setAttempt] = useState<'save' | 'sign'>();
  const [signatureField, setSignatureField] = useState<FormField | null>(null);
  const saving = useMutation({ mutationFn: saveForm, onError: showError });
  if (!draft.isLoaded || !template) return <LoadingState />;

  const { fields } = template;
  const answers = normalizeAnswers(fields, draft.value.answers);
  const invalidFields = fields.filter((field) => !isStorable(field, answers[field.id]));
  const missingFields = listMissingFields(fields, answers);
  const operations = buildAnswerOperations(fields, getFormAnswers(draft.value.base?.operations ?? []), answers);

  async function saveForm(newOperations: EditOperation[]): Promise<void> {
    await onSave(draft.value, newOperations);
    await draft.clear();
    onSaved(draft.value.memoId);
  }

  /** Required answers are needed only for signing. */
  function validateAnswers(purpose: 'save' | 'sign'): boolean {
    const isInvalid = invalidFields.length > 0;
    const labels = (isInvalid || purpose === 'save' ? invalidFields : missingFields)
      .map(({ label }) => label)
      .join(', ');
    if (labels !== '') showWarning(t(isInvalid ? 'invalidAnswers' : 'missingAnswers', { labels }));
    setAttempt(purpose);
    return labels === '';
  }

  function getError(field: FormField): string | undefined {
    if (attempt && invalidFields.includes(field)) {
      return describeFieldError(
        { code: field.type === 'text' ? 'too_long' : 'invalid', limit: LIMITS.maxDescriptionLength },
        language,
      );
    }
    return attempt === 'sign' && missingFields.includes(field)
      ? describeFieldError({ code: 'required' }, language)
      : undefined;
  }

  function setAnswer(fieldId: string, answer: FormAnswer): void {
    setHasTyped(true);
    draft.setValue({ ...draft.value, answers: { ...draft.value.answers, [fieldId]: answer } });
  }

  return (
    <FormScreen
      footer={
        <Button
          label={t('common:save')}
          isLoading={saving.isPending}
          onPress={() => validateAnswers('save') && saving.mutate(operations)}
        />
      }
    >
      <Header title={template.name} />
      {draft.hasDraft && !hasTyped && <RestoredDraftBanner message={t('draftRestored')} onDiscard={draft.clear} />}
      <FormInputs
        folder={folder}
        fields={fields}
        answers={draft.value.answers}
        getError={getError}
        onChange={setAnswer}
        onSign={(field) => validateAnswers('sign') && setSignatureField(field)}
      />
      {signatureField && (
        <FormSignaturePad
          fields={fields}
          field={signatureField}
          onSign={(signature) => saving.mutate([...operations, signature])}
          onClose={() => setSignatureField(null)}
        />
      )}
    </FormScreen>
  );
}
