import { defineEnvironment, readSignature } from './definitions';
import { readBody } from './environments';
import { readFile } from './files';
import { stripHighlighting } from './highlightedCode';
import { codeHtml, escapeHtml } from '../../markup';
import { readName } from '../engine/expansion';
import { type Command, each, type Family } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { keyValues, literal } from '../engine/syntax';
import { textInFormula } from '../formulas/text';

const LONGEST_INLINE = 1000;

/** Reads `|code|` or `{code}` as typed. If it is not closed, it ends with its line. */
export function readVerbatim({ input }: Interpreter): string {
  const [line = ''] = input.ahead(LONGEST_INLINE).split('\n', 1);
  let end = line.indexOf(line.charAt(0), 1);
  if (line.startsWith('{')) {
    let depth = 0;
    end = line
      .split('')
      .findIndex((unit) => (depth += Number(unit === '{') - Number(unit === '}')) === 0);
  }
  return literal(input.upTo(end < 0 ? line.length : end, end < 0 ? 0 : 1).slice(1));
}

function writeInlineCode(tex: Interpreter): void {
  tex.inline(`<code>${escapeHtml(readVerbatim(tex))}</code>`);
}

/** Options count only right after the name, since the code itself may start with a bracket. */
function readOptions({ input }: Interpreter): Map<string, string> {
  return keyValues(/^ *\[/.test(input.ahead(9)) ? input.optional() : null);
}

function writeCode(tex: Interpreter, code: string, options = new Map<string, string>()): void {
  const [caption, label] = [options.get('caption'), options.get('label')];
  if (caption) tex.run(`{\\captionof{lstlisting}{${caption}}${label ? `\\label{${label}}` : ''}}`);
  const language = /[\w+#-]+$/.exec((options.get('language') ?? '').slice(-40))?.[0] ?? '';
  tex.block(
    codeHtml(
      literal(code)
        .replace(/^[ \t]*\n/, '')
        .trimEnd(),
      language.toLowerCase(),
    ),
  );
}

const withPreset = (tex: Interpreter, options: Map<string, string>): Map<string, string> =>
  new Map([['language', tex.get('listings')], ...options]);

const listing: Command = (tex, name) => {
  const declaredOptions = name === 'verbatim@' ? keyValues(tex.input.argument()) : [];
  const options = withPreset(tex, new Map([...declaredOptions, ...readOptions(tex)]));
  if (name === 'minted') options.set('language', readName(tex));
  const body = readBody(tex, name);
  writeCode(tex, options.has('commandchars') ? stripHighlighting(body) : body, options);
};

const ENVIRONMENTS: Record<string, Command> = {
  ...each('verbatim verbatim* alltt semiverbatim spverbatim', (tex, name) =>
    writeCode(tex, readBody(tex, name)),
  ),
  ...each('lstlisting minted Verbatim BVerbatim', listing),
  ...each('comment CCSXML', readBody),
  ...each('filecontents filecontents*', (tex, name) => {
    readOptions(tex);
    tex.set(`file ${readName(tex)}`, readBody(tex, name));
  }),
};

export const VERBATIM_ENVIRONMENTS: ReadonlySet<string> = new Set(Object.keys(ENVIRONMENTS));

export const verbatim: Family = {
  commands: {
    verb(tex) {
      tex.input.match(/\*/y);
      writeInlineCode(tex);
    },
    ...each('lstinline mintinline mint Verb', (tex, name) => {
      readOptions(tex);
      if (name.startsWith('mint')) tex.input.argument();
      writeInlineCode(tex);
    }),
    lstset(tex) {
      tex.set('listings', keyValues(tex.input.argument()).get('language') ?? tex.get('listings'));
    },
    ...each('lstinputlisting verbatiminput VerbatimInput inputminted', (tex, name) => {
      const options = withPreset(tex, keyValues(tex.input.optional()));
      if (name === 'inputminted') options.set('language', readName(tex));
      const code = readFile(tex, readName(tex));
      if (code !== null) writeCode(tex, code, options);
    }),
    lstnewenvironment(tex) {
      const [name, signature, begin] = [
        readName(tex),
        readSignature(tex),
        tex.input.argument(),
        tex.input.argument(),
      ];
      const language = /language\s*=\s*[\w+#]+/.exec(begin)?.[0] ?? '';
      defineEnvironment(tex, name, signature, `\\listing@[${language}]`);
    },
    DefineVerbatimEnvironment(tex) {
      const [name, , options] = [readName(tex), tex.input.argument(), tex.input.argument()];
      defineEnvironment(tex, name, '', `\\verbatim@{${options}}`);
    },
    ...each('listing@ verbatim@', listing),
    excludecomment: (tex) => defineEnvironment(tex, readName(tex), '', '\\body@{}'),
    includecomment: (tex) => defineEnvironment(tex, readName(tex), '', ''),
  },
  environments: ENVIRONMENTS,
  math: { verb: (tex) => `\\katex@{\\texttt{${textInFormula(readVerbatim(tex))}}}` },
};
