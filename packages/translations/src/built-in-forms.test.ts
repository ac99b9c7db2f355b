import { draftSiteDiary, formTemplateFieldsSchema, listMissingFields } from '@project-documentation/domain';
import { describe, expect, it } from 'vitest';
import { listBuiltInFormTemplates } from './built-in-forms';

describe.each(['en', 'de'] as const)('the built-in forms in %s', (language) => {
  it.each(listBuiltInFormTemplates(language))('$name is a valid template', (template) => {
    expect(formTemplateFieldsSchema.safeParse(template).error).toBeUndefined();
  });

  it('a drafted daily site report can be signed without typing', () => {
    const { fields } = listBuiltInFormTemplates(language).find((template) => template.isSiteDiary);

    const answers = draftSiteDiary({
      date: '2026-03-10',
      timeZone: 'UTC',
      fields,
      memos: [],
      previousReport: null,
      users: [],
    });

    expect(listMissingFields(fields, answers)).toEqual([]);
  });
});
