import 'katex/contrib/mhchem';
import 'katex/dist/katex.min.css';
import './math.css';

import { type KatexOptions, ParseError, renderToString, type TrustContext } from 'katex';

import { escapeHtml } from '../markup';
import { findDefinitions } from './definitions';
import { inKatexTerms } from './dialect';
import { EXTRA_MACROS } from './extraMacros';

/** Gives HTML that needs no sanitising: KaTeX's, or a `math-error` span that holds the source. */
export type Typesetter = (tex: string, display: boolean) => string;

type Macros = NonNullable<KatexOptions['macros']>;

const MAX_SOURCE_LENGTH = 20_000;
const MAX_PENDING_TOKENS = 20_000;
const MAX_EXPANDED_TOKENS = 50_000;
const CACHE_CHARACTERS = 2_000_000;

const OPTIONS: KatexOptions = {
  strict: 'ignore',
  maxExpand: 5000,
  maxSize: 50,
  trust: (context: TrustContext) =>
    (context.command === '\\htmlClass' && context.class === 'tex-unknown') ||
    (context.command === '\\href' && context.url.startsWith('#')),
};

/**
 * A copy for one formula to use. `maxExpand` counts expansions but not their size, so by itself it
 * lets a macro that doubles its argument fill the memory.
 */
function boundedCopy(macros: Macros): Macros {
  let expanded = 0;
  return new Proxy(
    { ...macros },
    {
      get(copy, name: string) {
        const macro = copy[name];
        if (typeof macro !== 'object' || 'unexpandable' in macro) return macro;
        return ({ stack }: { stack: unknown[] }) => {
          expanded += (macro as { tokens: unknown[] }).tokens.length;
          if (stack.length < MAX_PENDING_TOKENS && expanded < MAX_EXPANDED_TOKENS) return macro;
          throw new Error('The macros in this formula expand too far');
        };
      },
    },
  );
}

function typeset(tex: string, options: KatexOptions): string {
  try {
    if (tex.length > MAX_SOURCE_LENGTH) throw new Error('This formula is too long');
    return renderToString(inKatexTerms(tex), { ...OPTIONS, ...options });
  } catch (error) {
    const reason = error instanceof ParseError ? error.rawMessage : (error as Error).message;
    return `<span class="math-error" title="${escapeHtml(reason)}">${escapeHtml(tex)}</span>`;
  }
}

/** Each definition is run by itself, so that a bad one spoils no other. */
function macrosOf(prelude: string): Macros {
  const macros: Macros = { ...EXTRA_MACROS };
  for (const { tex } of findDefinitions(prelude)) typeset(tex, { macros, globalGroup: true });
  return macros;
}

/** `prelude` is TeX whose definitions hold for every formula. Anything else in it is ignored. */
export function createTypesetter(prelude = ''): Typesetter {
  let macros: Macros | undefined;
  const cache = new Map<string, string>();
  let cachedCharacters = 0;

  return (tex, display) => {
    const key = (display ? 'D' : 'I') + tex;
    let html = cache.get(key);
    if (html === undefined) {
      macros ??= macrosOf(prelude);
      const mayDefine = prelude !== '' || /def|command|Declare/i.test(tex);
      html = typeset(tex, {
        displayMode: display,
        macros: mayDefine ? boundedCopy(macros) : { ...macros },
      });
      if (cachedCharacters > CACHE_CHARACTERS) {
        cache.clear();
        cachedCharacters = 0;
      }
      cache.set(key, html);
      cachedCharacters += html.length;
    }
    return html;
  };
}

const knownCommands = new Map<string, boolean>();

/** Whether a formula may use the command without defining it. The backslash is optional. */
export function isMathCommand(name: string): boolean {
  const command = name.length > 1 && name.startsWith('\\') ? name : `\\${name}`;
  let known = knownCommands.get(command);
  if (known === undefined) {
    const html = typeset(command, { displayMode: true, macros: { ...EXTRA_MACROS } });
    known = !html.includes(`title="Undefined control sequence: ${escapeHtml(command)}"`);
    knownCommands.set(command, known);
  }
  return known;
}
