import { type Language, StreamLanguage } from '@codemirror/language';
import { classHighlighter, highlightCode, tags } from '@lezer/highlight';

import { loadPart } from '../bridge/connect';
import type * as LanguagesPart from '../parts/languages';
import { escapeHtml } from '../preview/markup';

const UNCOLOURED = new Set(['', 'plain', 'plaintext', 'text', 'txt']);

/** The parsers call a quoted key `string property`, which CodeMirror knows only as one word. */
const tokenTable = { property: tags.propertyName };

const languages = new Map<string, Language>();

/** Null for a language that has no colouring. */
export async function loadLanguage(languageOrAlias: string): Promise<Language | null> {
  const name = languageOrAlias.toLowerCase();
  if (UNCOLOURED.has(name)) return null;
  const parser = (await loadPart<typeof LanguagesPart>('languages')).parsers.get(name);
  if (!parser) return null;
  const language = languages.get(name) ?? StreamLanguage.define({ tokenTable, ...parser });
  languages.set(name, language);
  return language;
}

/** The code, escaped, with a `tok-*` span around each token. */
export async function highlightedHtml(
  code: string,
  languageOrAlias: string,
): Promise<string | null> {
  const language = await loadLanguage(languageOrAlias);
  if (!language) return null;
  let html = '';
  highlightCode(
    code,
    language.parser.parse(code),
    classHighlighter,
    (text, classes) => {
      html += classes ? `<span class="${classes}">${escapeHtml(text)}</span>` : escapeHtml(text);
    },
    () => (html += '\n'),
  );
  return html;
}
