import {
  type Completion,
  type CompletionContext,
  type CompletionSource,
  snippet,
} from '@codemirror/autocomplete';

import { COMMAND_NAMES, ENVIRONMENT_NAMES, EVERYDAY_COMMANDS } from './completionNames';

interface Place {
  /** Ends at the cursor. Its group is what has been typed of the name. */
  readonly before: RegExp;
  readonly validFor: RegExp;
  options(text: string, context: CompletionContext): Completion[];
}

const DEFINED_COMMAND =
  /\\(?:(?:re)?newcommand|providecommand|def|let|Declare\w+|NewDocumentCommand)\*?\s?\{?\\([a-zA-Z]+)/g;
const DEFINED_ENVIRONMENT =
  /\\(?:newenvironment|newtheorem|NewDocumentEnvironment)\*?\s?\{([^{}\n]+)\}/g;
const LABEL = /\\label\{([^{}#\n]+)\}/g;
const SOURCE = /\\bibitem(?:\[[^[\]]*\])?\{([^{}#\n]+)\}/g;
const EDGE = /\\(begin|end)\{([^{}\n]+)\}/g;
const LIST = /^(?:itemize|enumerate|description)$/;
const KEY = /^[^{},\s]*$/;

function namesIn(text: string, pattern: RegExp, builtIn: readonly string[] = []): string[] {
  return [...new Set([...Array.from(text.matchAll(pattern), ([, name = '']) => name), ...builtIn])];
}

/** Writes `template` over the typed name and the brace that may already close it. */
function closingBrace(label: string, template: string): Completion {
  return {
    label,
    apply(view, completion, from, to) {
      const end = view.state.sliceDoc(to, to + 1) === '}' ? to + 1 : to;
      snippet(template)(view, completion, from, end);
    },
  };
}

function command(name: string): Completion {
  const braces = EVERYDAY_COMMANDS.get(name);
  const label = `\\${name}`;
  if (braces === undefined) return { label };
  return {
    label,
    boost: 50,
    apply: braces > 0 ? snippet(`${label}${'{${}}'.repeat(braces)}\${}`) : label,
  };
}

/** The environments that `text` begins and does not end, innermost last. */
function openEnvironments(text: string): string[] {
  const open: string[] = [];
  for (const [, edge, name = ''] of text.matchAll(EDGE)) {
    if (edge === 'begin') open.push(name);
    else if (open.at(-1) === name) open.pop();
  }
  return open;
}

const nameAlone = (name: string): Completion => closingBrace(name, `${name}}\${}`);

function wholeEnvironment(name: string): Completion {
  return closingBrace(name, `${name}}\n\t${LIST.test(name) ? '\\item ' : ''}\${}\n\\end{${name}}`);
}

const PLACES: readonly Place[] = [
  {
    before: /\\begin\{([a-zA-Z*]*)$/,
    validFor: KEY,
    options: (text) => namesIn(text, DEFINED_ENVIRONMENT, ENVIRONMENT_NAMES).map(wholeEnvironment),
  },
  {
    before: /\\end\{([a-zA-Z*]*)$/,
    validFor: KEY,
    options: (text, { pos }) => openEnvironments(text.slice(0, pos)).slice(-1).map(nameAlone),
  },
  {
    before: /\\(?:eq|auto|page|name|[cCv])?ref\*?\{(?:[^{}]*, ?)?([^{},\s]*)$/,
    validFor: KEY,
    options: (text) => namesIn(text, LABEL).map((label) => ({ label })),
  },
  {
    before: /\\[a-z]*cite[a-z]*\*?(?:\[[^\]]*\])*\{(?:[^{}]*, ?)?([^{},\s]*)$/,
    validFor: KEY,
    options: (text) => namesIn(text, SOURCE).map((label) => ({ label })),
  },
  {
    before: /(?:^|[^\\])(?:\\\\)*(\\[a-zA-Z]+)$/,
    validFor: /^\\[a-zA-Z]+$/,
    options: (text) => namesIn(text, DEFINED_COMMAND, COMMAND_NAMES).map(command),
  },
];

const LOOK_BEHIND = 200;

/** Completes commands, environments, labels and citation keys, the document's own included. */
export const latexCompletion: CompletionSource = (context) => {
  const { state, pos } = context;
  const line = state.sliceDoc(Math.max(state.doc.lineAt(pos).from, pos - LOOK_BEHIND), pos);
  for (const { before, validFor, options } of PLACES) {
    const typed = before.exec(line)?.[1];
    if (typed !== undefined)
      return {
        from: pos - typed.length,
        options: options(state.doc.toString(), context),
        validFor,
      };
  }
  return null;
};
