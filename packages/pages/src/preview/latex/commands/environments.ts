import { isBuiltIn, readName } from '../engine/expansion';
import type { Family } from '../engine/family';
import { unknownHtml } from '../engine/html';
import type { Interpreter } from '../engine/interpreter';
import { findScope } from '../engine/state';
import { typeable } from '../engine/syntax';
import { showSource } from '../engine/unknown';

const OVERLAY = /<(?:[\d+.-]|(?:alert|handout|beamer|presentation|article|only)\b)[^<>\n]{0,60}>/y;

/** Beamer's `<2->` says on which slides something shows. Here everything shows at once. */
export function skipOverlay({ input }: Interpreter): void {
  input.match(OVERLAY);
}

/** Takes the source of the environment just begun, up to its `\end`. */
export function readBody(tex: Interpreter, name: string): string {
  const { input, scope } = tex;
  const find = (text: string): number => {
    for (const found of text.matchAll(/\\end *\{([^{}\n]*)\}/g)) {
      if (
        found[1] === name ||
        found[1] === scope.name ||
        (isWrapped && found[1] === scope.parent?.name)
      )
        return found.index;
    }
    return -1;
  };
  const isWrapped = tex.meaning(`end${scope.parent?.name}`) !== undefined;
  let body = '';
  // A macro may have begun the environment, with the rest of it still to come from the source.
  while (input.peek() && input.inExpansion && input.distanceTo(find) < 0)
    body += input.take(Infinity);
  return body + input.upTo(scope.unclosed ? -1 : input.distanceTo(find, Infinity), 0);
}

function closeEnvironment(tex: Interpreter, name: string): void {
  const scope = findScope(tex.scope, (candidate) => candidate.name === name);
  if (name && scope) tex.close(scope);
  else if (!tex.surroundings.vocabulary.environments.has(name) && !tex.meaning(typeable(name))) {
    tex.inline(unknownHtml(`\\end{${name}}`));
  }
}

function beginBuiltIn(tex: Interpreter, name: string, unclosed: boolean): void {
  const { environments } = tex.surroundings.vocabulary;
  const begin = environments.get(name) ?? environments.get(name.replace(/\*$/, ''));
  const isKnown = begin !== undefined || isBuiltIn(tex, name);
  tex.open({ name, unclosed, trailer: isKnown || unclosed ? '' : unknownHtml(`\\end{${name}}`) });
  skipOverlay(tex);
  if (begin) begin(tex, name);
  else if (isKnown) tex.insert(`\\${name}`);
  else {
    if (!tex.scope.bare) tex.out.endParagraph();
    showSource(tex, `\\begin{${name}}`);
  }
}

function isFenced({ scope }: Interpreter): boolean {
  return scope.depth > 0 && !findScope(scope, ({ depth }) => depth === 1);
}

/** Whatever the preamble left open ends here, but its definitions stay. */
function beginDocument(tex: Interpreter): void {
  if (tex.phase !== 'preamble' || isFenced(tex)) return;
  const { macros } = tex.scope;
  tex.close({ depth: 1 });
  tex.change({ macros });
  tex.phase = 'body';
  tex.insert('\\normalfont\\normalsize\\normalcolor\\justifying\\header@');
}

function endDocument(tex: Interpreter): void {
  if (tex.phase !== 'body' || !tex.input.inSource || isFenced(tex)) return;
  tex.close({ depth: 1 });
  tex.phase = 'ended';
}

/** A name that is still being typed takes no text with it. */
function readEnvironmentName(tex: Interpreter, command: string): string {
  tex.input.skipGap();
  const name = /^\{[^{}\n]+\}/.test(tex.input.ahead(100)) ? readName(tex) : '';
  if (!name) tex.inline(unknownHtml(`\\${command}${tex.input.match(/\{[\w*]*\}?/y)}`));
  return name;
}

export const environments: Family = {
  commands: {
    begin(tex) {
      const unclosed = tex.input.inSource && tex.surroundings.isUnclosed(tex.commandStart);
      const name = readEnvironmentName(tex, 'begin');
      if (name === 'document') beginDocument(tex);
      else if (tex.meaning(typeable(name))) {
        tex.open({ name, unclosed });
        tex.insert(`\\${typeable(name)}`);
      } else if (name) beginBuiltIn(tex, name, unclosed);
    },
    end(tex) {
      const name = readEnvironmentName(tex, 'end');
      if (name === 'document') endDocument(tex);
      else if (name && tex.meaning(typeable(`end${name}`)))
        tex.insert(`\\${typeable(`end${name}`)}\\end@{${name}}`);
      else if (name) closeEnvironment(tex, name);
    },
    'begin@': (tex) => beginBuiltIn(tex, readName(tex), false),
    'end@': (tex) => closeEnvironment(tex, readName(tex)),
    'unknown@': (tex) => showSource(tex, '}'),
  },
};
