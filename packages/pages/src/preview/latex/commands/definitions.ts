import { readBody } from './environments';
import { readArguments } from '../engine/arguments';
import { expanded, isBuiltIn, isDefined, readName, tryExpanding } from '../engine/expansion';
import { each, type Family, macro } from '../engine/family';
import type { Interpreter } from '../engine/interpreter';
import { literal, NAME_END, typeable, withoutComments } from '../engine/syntax';

const PARAMETER_TEXT = /[^{}\n]{0,100}/y;
/** Beamer's mark on a definition that accepts an overlay specification. */
const OVERLAY_MARK = /<>/y;
const INTERNAL_NAME = /\\([a-zA-Z]*@[a-zA-Z@]*)/g;

/** On one line, so that an argument's own line ends cannot form a blank line with the body's. */
function normalised(body: string): string {
  return withoutComments(body).replace(/\s+/g, (gap) => (/\n[^]*\n/.test(gap) ? ' \\par ' : ' '));
}

/** Restyling a built-in command with LaTeX's internals would only break it, so that is passed over. */
function define(
  tex: Interpreter,
  name: string,
  signature: string,
  body: string,
  everywhere = false,
): void {
  if (!name || (isBuiltIn(tex, name) && usesInternals(tex, body))) return;
  tex.define(name, macro(signature, normalised(body)), everywhere);
}

function usesInternals(tex: Interpreter, body: string): boolean {
  return [...body.matchAll(INTERNAL_NAME)].some(([, name = '']) => !isDefined(tex, name));
}

/** Reads `\name` or `{\name}`. */
export function readCommandName({ input }: Interpreter): string {
  return /^\\([a-zA-Z@]+|.)$/u.exec(literal(input.argument()).trim())?.[1] ?? '';
}

/** Reads `[count][default]`. */
export function readSignature({ input }: Interpreter): string {
  const count = Number(/[1-9]/.exec(input.optional() ?? '')?.[0] ?? 0);
  const fallback = count > 0 ? input.optional() : null;
  return fallback === null ? 'm'.repeat(count) : `O{${fallback}}${'m'.repeat(count - 1)}`;
}

export function defineEnvironment(
  tex: Interpreter,
  name: string,
  signature: string,
  begin: string,
  end = '',
): void {
  const isBuiltInName = tex.surroundings.vocabulary.environments.has(name);
  if (!name || (isBuiltInName && usesInternals(tex, begin + end))) return;
  tex.define(typeable(name), macro(signature, normalised(begin)));
  tex.define(typeable(`end${name}`), macro('', normalised(end)));
}

/** Its end code may use the arguments too, and a last argument `b` is its whole body. */
function defineDocumentEnvironment(tex: Interpreter): void {
  const name = readName(tex);
  const [signature = '', begin = '', end = ''] = readArguments(tex.input, 'mmm');
  const code = `\\def\\${typeable(`end${name}`)}{${end}}${begin}`;
  if (!signature.trim().endsWith('b')) return defineEnvironment(tex, name, signature, code);
  const last = signature.replace(/\{[^{}]*\}|[^a-zA-Z]/g, '').length;
  defineEnvironment(
    tex,
    name,
    signature,
    `\\body@{${code.replaceAll(`#${last}`, `\\BODY${NAME_END}`)}}`,
  );
}

function readPrimitiveDefinition(tex: Interpreter, command: string): void {
  const name = readCommandName(tex);
  const [prefix, ...delimiters] = literal(withoutComments(tex.input.match(PARAMETER_TEXT))).split(
    /#\d/,
  );
  if (!tex.input.sees('{')) return;
  const letters = delimiters.map((delimiter) =>
    delimiter ? `u{${delimiter.trimEnd() || ' '}}` : 'm',
  );
  const body = tex.input.argument();
  const signature = (prefix?.trim() ? `x{${prefix}}` : '') + letters.join('');
  define(
    tex,
    name,
    signature,
    /^[ex]/.test(command) ? expanded(tex, body) : body,
    /^[gx]/.test(command),
  );
}

function readAlias(tex: Interpreter, command: string): void {
  const name = readCommandName(tex);
  tex.input.flag('=');
  const token = command.endsWith('let') ? tex.input.token() : `\\${readCommandName(tex)}`;
  const other = token.slice(1);
  if (!token.startsWith('\\')) define(tex, name, '', token);
  else if (name) tex.define(name, tex.meaning(other) ?? { builtIn: other }, command === 'glet');
}

export const definitions: Family = {
  commands: {
    ...each(
      'newcommand renewcommand providecommand DeclareRobustCommand newrobustcmd',
      (tex, command) => {
        tex.input.match(OVERLAY_MARK);
        tex.input.flag('*');
        const [name, signature, body] = [
          readCommandName(tex),
          readSignature(tex),
          tex.input.argument(),
        ];
        if (command !== 'providecommand' || !(tex.meaning(name) ?? isBuiltIn(tex, name)))
          define(tex, name, signature, body);
      },
    ),
    ...each(
      'NewDocumentCommand RenewDocumentCommand ProvideDocumentCommand DeclareDocumentCommand NewExpandableDocumentCommand',
      (tex) => define(tex, readCommandName(tex), tex.input.argument(), tex.input.argument()),
    ),
    ...each('def gdef edef xdef', readPrimitiveDefinition),
    ...each('let glet LetLtxMacro NewCommandCopy', readAlias),
    ...each('newenvironment renewenvironment', (tex) => {
      tex.input.match(OVERLAY_MARK);
      tex.input.flag('*');
      defineEnvironment(
        tex,
        readName(tex),
        readSignature(tex),
        tex.input.argument(),
        tex.input.argument(),
      );
    }),
    ...each(
      'NewDocumentEnvironment RenewDocumentEnvironment DeclareDocumentEnvironment',
      defineDocumentEnvironment,
    ),
    NewEnviron: (tex) =>
      defineEnvironment(tex, readName(tex), readSignature(tex), `\\body@{${tex.input.argument()}}`),
    'body@'(tex) {
      const code = tex.input.argument();
      tex.define('BODY', macro('', readBody(tex, tex.scope.name)));
      tex.insert(code);
    },
    DeclareMathOperator(tex) {
      const star = tex.input.flag('*') ? '*' : '';
      define(tex, readCommandName(tex), '', `\\operatorname${star}{${tex.input.argument()}}`);
    },
    ...each('DeclarePairedDelimiter DeclarePairedDelimiterX', (tex, command) => {
      const [name, signature] = [readCommandName(tex), readSignature(tex) || 'm'];
      const [left, right, body = '#1'] = readArguments(
        tex.input,
        command.endsWith('X') ? 'mmm' : 'mm',
      );
      const inner = body.replace(/#(\d)/g, (_, nth: string) => `#${Number(nth) + 2}`);
      define(tex, name, `so${signature}`, `\\left${left || '.'} ${inner}\\right${right || '.'}`);
    }),
    // The next token is not looked at, so a macro that peeks takes its usual course.
    futurelet(tex) {
      const [name, action] = [readCommandName(tex), tex.input.token()];
      tex.define(name, { builtIn: 'relax' });
      tex.insert(action);
    },
    global(tex) {
      const command = tex.input.match(/\\(?:e?def|let)(?![a-zA-Z])/y);
      if (command) tex.insert(command === '\\edef' ? '\\xdef' : `\\g${command.slice(1)}`);
    },
  },
  macros: {
    csname(tex) {
      const name = typeable(literal(expanded(tex, tex.input.delimited('\\endcsname'))).trim());
      if (
        !isDefined(tex, name) &&
        !tex.surroundings.vocabulary.environments.has(name.replace(/^end/, ''))
      ) {
        tex.define(name, { builtIn: 'relax' });
      }
      return `\\${name}`;
    },
    expandafter(tex) {
      const { input } = tex;
      const [first, second] = [input.token(), input.token()];
      if (!second.startsWith('\\') || !tryExpanding(tex, second.slice(1))) tex.insert(second);
      // An argument is read from one piece of text, so a group that was split is joined again.
      return first === '{'
        ? `{${input.take(Infinity)}${input.upTo(input.groupLength(), 1)}}`
        : first;
    },
    '@namedef': macro('m', '\\expandafter\\def\\csname #1\\endcsname'),
    '@nameuse': macro('m', '\\csname #1\\endcsname'),
    '@firstofone': macro('m', '#1'),
    '@firstoftwo': macro('mm', '#1'),
    '@secondoftwo': macro('mm', '#2'),
    '@gobble': macro('m', ''),
    '@empty': '',
  },
};
