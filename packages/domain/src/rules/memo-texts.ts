import type { FormAnswer } from '../schemas/forms';
import type { Memo } from '../schemas/memos';
import { idSchema } from '../schemas/primitives';
import { listVersionOperations } from './document-state';

const YES_NO_VALUES = ['yes', 'no', 'notApplicable'];

function listAnswerTexts(answer: FormAnswer): string[] {
  const values = Array.isArray(answer)
    ? answer.flatMap((entry) => (typeof entry === 'string' ? [entry] : Object.values(entry)))
    : [answer];
  return values
    .filter((value) => value !== null)
    .map(String)
    .filter((text) => !YES_NO_VALUES.includes(text) && !idSchema.safeParse(text).success);
}

/** Every text of a memo that search covers, apart from its title. */
export function listSearchableTexts(
  memo: Pick<Memo, 'description' | 'tags' | 'captureDate' | 'defect' | 'versions' | 'checklistItems' | 'comments'>,
): string[] {
  const operationTexts = listVersionOperations(memo.versions).flatMap((operation) => {
    if (operation.type === 'formAnswer') return listAnswerTexts(operation.value);
    if (operation.type === 'field') return typeof operation.value === 'string' ? [operation.value] : [];
    if (operation.type === 'text') return [operation.text];
    return 'signerName' in operation ? [operation.signerName] : [];
  });
  return [
    memo.description,
    ...memo.tags,
    ...memo.checklistItems.map((item) => item.text),
    ...memo.comments.map((comment) => comment.body),
    ...operationTexts,
    ...memo.versions.slice(-1).map((version) => version.fileName),
    ...(memo.defect?.assignee?.type === 'firm' ? [memo.defect.assignee.name] : []),
    memo.captureDate,
  ];
}
