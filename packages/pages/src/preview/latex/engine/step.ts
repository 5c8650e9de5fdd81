import { builtInName, tryExpanding } from './expansion';
import { errorHtml } from './html';
import type { Interpreter } from './interpreter';
import { Overflow } from './limits';
import { showUnknown } from './unknown';
import { escapeHtml } from '../../markup';

const WORDS = /[^][^\\{}$%&~"\n\uFDD0]{0,2000}/uy;
const LIGATURE = /---?|``?|''?|,,|[!?]`|<<?|>>?/g;
const LIGATURES: Record<string, string> = {
  '--': '–',
  '---': '—',
  '`': '‘',
  '``': '“',
  "'": '’',
  "''": '”',
  ',,': '„',
  '!`': '¡',
  '?`': '¿',
  '<<': '«',
  '>>': '»',
};

/** Reads the next command, special character or run of words. */
export function step(tex: Interpreter): void {
  const next = tex.input.peek();
  const act = next === '\\' ? runCommand : tex.surroundings.vocabulary.characters.get(next);
  if (!act) writeWords(tex, tex.input.match(WORDS));
  else if (tex.input.inExpansion || next === '\n') act(tex, next);
  else guarded(tex, () => act(tex, next));
}

export function writeWords(tex: Interpreter, source: string): void {
  const words = tex.out.inParagraph && !tex.out.awaitsText ? source : source.trimStart();
  if (!words) return;
  // Typewriter text is code, where `--help` and straight quotes must stay as typed.
  if (tex.scope.style.family === 'mono') tex.text(words);
  else tex.inline(words.replace(LIGATURE, (found) => LIGATURES[found] ?? escapeHtml(found)));
}

function runCommand(tex: Interpreter): void {
  const typed = tex.input.command();
  if (tryExpanding(tex, typed)) return;
  const name = builtInName(tex, typed);
  (tex.surroundings.vocabulary.commands.get(name) ?? showUnknown)(tex, name);
}

/** Runs something the author typed, with all that it expands to. Past a limit, it is undone. */
function guarded(tex: Interpreter, act: () => void): void {
  const { input, scope, globals, phase, marks, footnotes } = tex;
  const [out, depth, markCount, noteCount] = [
    tex.out.copy(),
    input.depth,
    marks.length,
    footnotes.length,
  ];
  const typed = input.ahead(30);
  const overflows = Number(tex.get('overflows'));
  if (input.inSource) tex.commandStart = input.source.position;
  tex.budget.renew(overflows);
  try {
    act();
    while (input.peek() && input.inExpansion) step(tex);
  } catch (error) {
    if (!(error instanceof Overflow)) throw error;
    input.dropTo(depth);
    Object.assign(tex, { out, scope, globals, phase, inMath: false });
    marks.length = markCount;
    footnotes.length = noteCount;
    tex.set('overflows', String(overflows + 1));
    showError(
      tex,
      `${/^\\(?:begin\{.*?\}|[a-zA-Z@]+)/.exec(typed)?.[0] ?? 'This'} ${error.message}`,
    );
  }
}

/** Shows even in the preamble, and once only when a block repeats it. */
export function showError(tex: Interpreter, message: string): void {
  if (message !== tex.lastError) tex.out.inline(errorHtml(message), tex.scope);
  tex.lastError = message;
}
