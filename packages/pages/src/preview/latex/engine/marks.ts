import type { Target } from './state';

/** What a block tells the rest of the document. `at` is an offset into the input. */
export type Mark = { readonly at: number } & (
  | { readonly kind: 'label'; readonly key: string; readonly target: Target }
  | { readonly kind: 'source'; readonly key: string; readonly label: string }
  | { readonly kind: 'citation'; readonly keys: string[]; readonly namesAuthor: boolean }
  // The text of a `.bib` file.
  | { readonly kind: 'database'; readonly text: string }
  // Puts the last heading in the contents, though it has no number.
  | { readonly kind: 'listing' }
  | {
      readonly kind: 'heading';
      /** LaTeX's own: a chapter is 0 and a section is 1. */
      readonly level: number;
      readonly number: string;
      readonly html: string;
      readonly inContents: boolean;
    }
);

export type ReferenceForm = 'number' | 'equation' | 'named' | 'title' | 'page';
export type CitationForm = 'plain' | 'parenthetical' | 'textual' | 'bare' | 'author' | 'year';

/** What a block asks of the rest of the document. Notes are HTML. */
export type Question =
  | { readonly kind: 'contents' }
  | { readonly kind: 'works' }
  | {
      readonly kind: 'reference';
      readonly key: string;
      readonly form: ReferenceForm;
      readonly inMath: boolean;
    }
  | {
      readonly kind: 'citation';
      readonly keys: string[];
      readonly form: CitationForm;
      readonly before: string;
      readonly after: string;
      readonly inMath: boolean;
    };

// Unicode sets these noncharacters aside for a program's own use. Sources are cleared of them.
const RESERVED = /[\uFDD0-\uFDD2]/g;
const BLANK = /\uFDD1([\d,]*)\uFDD2/g;

export function withoutReserved(source: string): string {
  return source.replace(RESERVED, '\uFFFD');
}

/** Stands in the HTML until the answer is known. It is all digits, which no escaping alters. */
export function blankFor(question: Question): string {
  return `\uFDD1${JSON.stringify(question)
    .split('')
    .map((unit) => unit.charCodeAt(0))
    .join()}\uFDD2`;
}

export function fillBlanks(html: string, answer: (question: Question) => string): string {
  return html.replace(BLANK, (_, codes: string) => {
    const json = codes.split(',').map((code) => String.fromCharCode(Number(code)));
    return answer(JSON.parse(json.join('')) as Question);
  });
}

/** For text that goes where an answer's HTML may not, such as an attribute. */
export function withoutBlanks(text: string): string {
  return text.replace(BLANK, '');
}

/** An id that is safe in an address and in a formula, whatever the key holds. */
export function idOf(kind: Mark['kind'], key: string): string {
  return `${kind}-${key.replace(/[^a-zA-Z\d:-]/g, (unit) => `.${unit.charCodeAt(0)}.`)}`;
}
