/** Markup that is safe to insert as it is. Plain strings are always escaped. */
export interface Html {
  readonly markup: string;
}

type Content = Html | string | number | null | false | readonly Content[];

const SPECIAL_CHARACTERS = /[&<>"']/g;

function toMarkup(content: Content): string {
  if (typeof content === 'string') {
    return content.replace(SPECIAL_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
  }
  if (typeof content === 'number') return String(Math.round(content * 100) / 100);
  if (!content) return '';
  return 'markup' in content ? content.markup : content.map(toMarkup).join('');
}

export function html(strings: TemplateStringsArray, ...contents: Content[]): Html {
  return {
    markup: strings.reduce(
      (markup, text, index) => markup + toMarkup(contents[index - 1] ?? null) + text,
    ),
  };
}
