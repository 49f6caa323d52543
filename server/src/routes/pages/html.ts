import escapeHtml from 'escape-html';

export interface Html {
  readonly markup: string;
}

type HtmlValue = string | Html | Html[] | undefined;

function toMarkup(value: HtmlValue = ''): string {
  if (typeof value === 'string') {
    return escapeHtml(value);
  }
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** In an html`` template, a string is escaped and a nested html`` fragment is spliced in. */
export function html(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}
