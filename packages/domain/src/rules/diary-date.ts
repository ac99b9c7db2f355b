import type { EditOperation } from '../schemas/edit-operations';
import { dateSchema } from '../schemas/primitives';
import { getFormAnswers } from './document-state';

/** The date that the operations enter in a form's field `date`. */
export function findAnsweredDate(operations: EditOperation[]): string | undefined {
  return dateSchema.safeParse(getFormAnswers(operations).date).data;
}

/** A daily site report covers the day in its field `date`. Any other memo keeps a diaryDate of null. */
export function getDiaryDateAfterEdit(diaryDate: string | null, operations: EditOperation[]): string | null {
  return diaryDate && (findAnsweredDate(operations) ?? diaryDate);
}
