import {
  getAnswerRows,
  getAnswerValues,
  isEmptyAnswer,
  YES_NO_ANSWERS,
  type FormAnswer,
  type FormColumn,
  type FormField,
  type Language,
} from '@project-documentation/domain';
import { formatDate, formatNumber } from './formats';
import { formTranslations } from './forms';

/** Without its column, a bare number, a date or "Yes" would not say what it stands for. */
function describeCell(column: FormColumn, answer: FormAnswer | undefined, language: Language): string {
  const text = describeAnswer(column, answer, language);
  const isSelfExplanatory = column.type === 'number' ? column.unit : ['text', 'singleChoice'].includes(column.type);
  return text === '' || isSelfExplanatory ? text : `${column.label}: ${text}`;
}

/** An answer as text. Repeating rows take one line each. */
export function describeAnswer(field: FormField, answer: FormAnswer | undefined, language: Language): string {
  if (isEmptyAnswer(answer)) return '';
  if (field.type === 'rows') {
    return getAnswerRows(answer)
      .map((row) => field.columns.map((column) => describeCell(column, row[column.id], language)))
      .map((cells) => cells.filter(Boolean).join(' · '))
      .join('\n');
  }
  if (typeof answer === 'number') {
    return [formatNumber(answer, language), field.type === 'number' && field.unit].filter(Boolean).join(' ');
  }
  if (typeof answer !== 'string') return getAnswerValues(answer).join(', ');
  if (field.type === 'date') return formatDate(answer, language);
  const yesNoAnswer = field.type === 'yesNo' && YES_NO_ANSWERS.find((value) => value === answer);
  return yesNoAnswer ? formTranslations[language].answers[yesNoAnswer] : answer;
}
