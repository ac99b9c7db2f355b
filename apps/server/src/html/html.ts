import escapeHtml from 'escape-html';

/** Markup that is inserted as it is. Every other value is escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false || value === null || value === undefined ? '' : escapeHtml(String(value));
}

/** A template tag. Editors and Prettier recognize it by this name. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: literals }, ...values.map(renderValue)));
}
