import { Alert, Button, Stack } from '@mantine/core';
import {
  buildAnswerOperations,
  getFormAnswers,
  isValidAnswer,
  listMissingFields,
  listVersionOperations,
  normalizeAnswers,
  routes,
  type FormAnswers,
  type FormField,
  type Memo,
  type OperationOfType,
} from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { useState, type ReactNode } from 'react';
import { v4 as createId } from 'uuid';
import { sendChange } from '../../api/invalidation';
import { useDraft } from '../../api/use-draft';
import { commonText, formText } from '../../i18n/texts';
import { ActionButton } from '../../ui/buttons';
import { confirmDiscarding, confirmLeavingDraft } from '../../ui/dialogs';
import { FullScreenView } from '../../ui/FullScreenView';
import { requestSignature } from '../documents/SignatureDialog';
import { FormFields } from './FormFields';

interface FormDraft {
  /** For a new form, the id that its memo will have. */
  memoId: string;
  /** What the author started from. Only their changes to it are sent. */
  base: { versionId: string | null; answers: FormAnswers };
  answers: FormAnswers;
  signatures: OperationOfType<'formSignature'>[];
  idempotencyKey: string;
}

interface FormEditorProps {
  title: string;
  draftKey: string;
  fields: FormField[];
  projectId: string;
  /** Undefined for a new form. */
  memo?: Memo;
  suggestedAnswers?: FormAnswers;
  /** Creates the memo of a new form before its first version. */
  createMemo?: (memoId: string) => Promise<unknown>;
  onClose: (memoId: string | undefined) => void;
}

const joinLabels = (fields: FormField[]): string => fields.map(({ label }) => label).join(', ');

export function FormEditor({
  title,
  draftKey,
  fields,
  projectId,
  memo,
  suggestedAnswers,
  createMemo,
  onClose,
}: FormEditorProps): ReactNode {
  const [storedDraft, setDraft, clearDraft] = useDraft<FormDraft>(`form:${draftKey}`);
  const [wasRestored] = useState(storedDraft !== undefined);
  const [initialIds] = useState(() => ({ memoId: memo?.id ?? createId(), idempotencyKey: createId() }));
  const [problem, setProblem] = useState('');

  const savedOperations = listVersionOperations(memo?.versions ?? []);
  const base = { versionId: memo?.currentVersionId ?? null, answers: getFormAnswers(savedOperations) };
  const draft = storedDraft ?? { ...initialIds, base, answers: suggestedAnswers ?? base.answers, signatures: [] };
  const answers = normalizeAnswers(fields, draft.answers);
  const operations = [...buildAnswerOperations(fields, draft.base.answers, answers), ...draft.signatures];
  const invalidFields = fields.filter((field) => !isValidAnswer(field, answers[field.id] ?? null));
  const showInvalidFields = (): void =>
    setProblem(formatMessage(formText.invalidAnswers, { labels: joinLabels(invalidFields) }));

  function changeDraft(changes: Partial<FormDraft>): void {
    setProblem('');
    setDraft({ ...draft, ...changes, idempotencyKey: createId() });
  }

  function signField({ id, label }: FormField): void {
    const missingFields = listMissingFields(fields, answers);
    if (invalidFields.length > 0) return showInvalidFields();
    if (missingFields.length > 0)
      return setProblem(formatMessage(formText.missingAnswers, { labels: joinLabels(missingFields) }));
    requestSignature(label, (signature) =>
      changeDraft({ signatures: [...draft.signatures, { type: 'formSignature', fieldId: id, ...signature }] }),
    );
  }

  async function saveForm(): Promise<void> {
    if (invalidFields.length > 0) return showInvalidFields();
    await createMemo?.(draft.memoId);
    const body = { baseVersionId: draft.base.versionId, operations };
    const version = await sendChange(routes.createEdit, {
      params: { id: draft.memoId },
      body,
      idempotencyKey: draft.idempotencyKey,
    });
    clearDraft();
    onClose(version.memoId);
  }

  function leaveForm(): void {
    const onLeave = (): void => onClose(memo?.id);
    if (storedDraft && operations.length > 0) confirmLeavingDraft({ onSave: saveForm, onLeave });
    else onLeave();
  }

  const actions = (
    <>
      {storedDraft && (
        <Button variant="default" onClick={() => confirmDiscarding(clearDraft)}>
          {commonText.discard}
        </Button>
      )}
      <ActionButton variant="filled" disabled={operations.length === 0} action={saveForm}>
        {commonText.save}
      </ActionButton>
    </>
  );
  const signatures = [
    ...savedOperations.filter((operation) => operation.type === 'formSignature'),
    ...draft.signatures,
  ];
  return (
    <FullScreenView title={title} actions={actions} onClose={leaveForm}>
      {problem && (
        <Alert color="danger" radius={0} flex="none">
          {problem}
        </Alert>
      )}
      <div className="scroll-area" tabIndex={0}>
        <Stack maw={820} mx="auto" p="lg">
          {wasRestored && storedDraft && <Alert>{formText.draftRestored}</Alert>}
          <FormFields
            fields={fields}
            answers={draft.answers}
            signatures={signatures}
            projectId={projectId}
            onChange={(nextAnswers) => changeDraft({ answers: nextAnswers })}
            onSign={signField}
          />
        </Stack>
      </div>
    </FullScreenView>
  );
}
