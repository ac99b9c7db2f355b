import { isSignatureOperation, type Language } from '@project-documentation/domain';
import { describeErrorCode, formatMessage } from '@project-documentation/translations';
import { uploadTranslations } from '@project-documentation/translations/phone-uploads';
import type { Change, StoredError } from '../../outbox/changes';
import type { EntryWithJob } from '../../outbox/outbox-queries';

export function describeStoredError({ code, parameters }: StoredError, language: Language): string {
  if (code === 'transfer_failed' || code === 'file_missing') return uploadTranslations[language].errors[code];
  return describeErrorCode(code, language, parameters);
}

/** Names the kinds of change, each once. */
export function listChangeNames(entries: EntryWithJob[], language: Language): string[] {
  const names: Partial<Record<Change['type'], string>> = uploadTranslations[language].changes;
  return [...new Set(entries.flatMap(({ change }) => names[change.type] ?? []))];
}

/** What the user wrote, so that they can read it before they decide about a rejected change. */
export function listChangeTexts(change: Change, language: Language): string[] {
  switch (change.type) {
    case 'createMemo':
      return [change.fields.description ?? '', ...(change.fields.checklistItems ?? []).map(({ text }) => text)];
    case 'updateMemo':
      return [change.fields.description ?? '', change.fields.tags?.join(', ') ?? ''];
    case 'updateChecklist':
      return [...(change.changes.addedItems ?? []), ...(change.changes.updatedItems ?? [])].map(
        ({ text }) => text ?? '',
      );
    case 'createComment':
    case 'updateComment':
      return [change.fields.body];
    case 'createEdit':
      return change.operations
        .filter(isSignatureOperation)
        .map(({ signerName }) => formatMessage(uploadTranslations[language].changes.signature, { name: signerName }));
    default:
      return [];
  }
}
