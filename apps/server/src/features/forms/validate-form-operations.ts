import {
  ApiError,
  getAnswerValues,
  getFormAnswers,
  isSignatureOperation,
  isValidAnswer,
  listMissingFields,
  type EditOperation,
  type FormAnswer,
  type FormField,
} from '@project-documentation/domain';
import type { MemoRow } from '../../database/schema';
import type { UserScope } from '../../request-context';
import { getProjectAccess } from '../access/project-access';
import { getMemoLevel, requirePermission } from '../access/require-access';
import { findMemoRow } from '../memos/memo-rows';
import { getFormTemplateVersion } from '../templates/form-templates';

function createFieldError(code: 'unknown_field' | 'invalid_field_value' | 'form_incomplete', name: string): ApiError {
  const problemsByCode = {
    unknown_field: 'does not exist',
    invalid_field_value: 'does not accept this value',
    form_incomplete: 'is required before signing',
  };
  return new ApiError(code, `form field "${name}" ${problemsByCode[code]}`, { parameters: { name } });
}

/** The PDF shows a photo to every reader of the form, so its author must be able to read the photo. */
async function requireReadablePhotos(
  { database, user }: UserScope,
  previousAnswer: FormAnswer | undefined,
  answer: FormAnswer,
): Promise<void> {
  const previousIds = getAnswerValues(previousAnswer);
  for (const memoId of getAnswerValues(answer).filter((id) => !previousIds.includes(id))) {
    const photo = await findMemoRow(database, memoId);
    if (photo) requirePermission(getMemoLevel(await getProjectAccess(database, user, photo.projectId), photo) !== null);
    if (!photo || (photo.awaitingUpload && !photo.deleted))
      throw new ApiError('dependency_missing', `photo memo ${memoId} has not been uploaded`);
  }
}

function getField(fields: FormField[], fieldId: string): FormField {
  const field = fields.find(({ id }) => id === fieldId);
  if (!field) throw createFieldError('unknown_field', fieldId);
  return field;
}

/** A digital form takes form operations only, and no other memo takes any. */
export async function validateFormOperations(
  scope: UserScope,
  memo: MemoRow,
  baseOperations: EditOperation[],
  operations: EditOperation[],
): Promise<void> {
  const fields = memo.formTemplateVersionId
    ? (await getFormTemplateVersion(scope, memo.formTemplateVersionId)).fields
    : [];
  const baseAnswers = getFormAnswers(baseOperations);

  for (const operation of operations) {
    if (!('fieldId' in operation)) {
      if (memo.formTemplateVersionId)
        throw new ApiError('document_not_editable', `a digital form takes no operation of type ${operation.type}`);
      continue;
    }
    const field = getField(fields, operation.fieldId);
    const isValid =
      operation.type === 'formSignature' ? field.type === 'signature' : isValidAnswer(field, operation.value);
    if (!isValid) throw createFieldError('invalid_field_value', field.label);
    if (operation.type === 'formAnswer' && field.type === 'photo')
      await requireReadablePhotos(scope, baseAnswers[field.id], operation.value);
  }

  const [missingField] = listMissingFields(fields, { ...baseAnswers, ...getFormAnswers(operations) });
  if (missingField && operations.some(isSignatureOperation))
    throw createFieldError('form_incomplete', missingField.label);
}
