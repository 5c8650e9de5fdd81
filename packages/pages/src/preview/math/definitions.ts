/** One macro definition in TeX source. */
interface Definition {
  readonly from: number;
  readonly to: number;
  /** The same definition in the commands that KaTeX accepts. */
  readonly tex: string;
}

const NAME = String.raw`\\(?:[a-zA-Z@]+|.)`;
const DEFINER =
  /\\(?:((?:re)?newcommand|providecommand|DeclareRobustCommand|DeclareMathOperator|DeclarePairedDelimiter|[gex]?def|let)(?![a-zA-Z@])(\*?)|\\)/g;
const LET = new RegExp(String.raw`\s*${NAME}\s*=?\s*(?:${NAME}|\S)`, 'y');
const DEF_HEAD = new RegExp(String.raw`\s*${NAME}[^{}]{0,80}`, 'y');
const COMMAND_HEAD = new RegExp(
  String.raw`\s*(?:\{\s*(${NAME})\s*\}|(${NAME}))\s*(?:\[\s*(\d)\s*\]\s*(?:\[([^\]]{0,200})\])?)?`,
  'y',
);
const ARGUMENT_START = new RegExp(String.raw`\s*(\{|${NAME})`, 'y');

function matchAt(pattern: RegExp, tex: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(tex);
}

/** The braced group or single command at `at`. An unclosed group has no body. */
function argumentAt(tex: string, at: number): { body?: string; to: number } {
  const start = matchAt(ARGUMENT_START, tex, at);
  if (!start) return { to: at };
  const from = at + start[0].length;
  if (start[1] !== '{') return { body: start[1], to: from };
  for (let index = from, depth = 1; index < tex.length; index++) {
    if (tex[index] === '\\') index++;
    else if (tex[index] === '{') depth++;
    else if (tex[index] === '}' && --depth === 0)
      return { body: tex.slice(from, index), to: index + 1 };
  }
  return { to: tex.length };
}

function commandAsDef(name: string, count: number, fallback: string | undefined, body: string) {
  const parameters = '#1#2#3#4#5#6#7#8#9'.slice(0, count * 2);
  if (fallback === undefined) return `\\def${name}${parameters}{${body}}`;
  const full = `${name}@full`;
  return (
    `\\def${name}{\\@ifnextchar[{${full}}{${full}[{${fallback}}]}}` +
    `\\def${full}[#1]${parameters.slice(2)}{${body}}`
  );
}

function readDefinition(source: string, definer: RegExpExecArray): { to: number; tex?: string } {
  const [whole, command = '', star] = definer;
  const at = definer.index + whole.length;
  const asWritten = (to: number) => ({ to, tex: source.slice(definer.index, to) });
  const isDef = command.endsWith('def');
  const head = matchAt(command === 'let' ? LET : isDef ? DEF_HEAD : COMMAND_HEAD, source, at);
  if (!head) return { to: at };
  if (command === 'let') return asWritten(at + head[0].length);

  const { body, to } = argumentAt(source, at + head[0].length);
  if (body === undefined) return { to };
  if (isDef || command === 'providecommand') return asWritten(to);
  const name = head[1] ?? head[2] ?? '';
  if (command === 'DeclareMathOperator') {
    return { to, tex: `\\def${name}{\\operatorname${star}{${body}}}` };
  }
  if (command === 'DeclarePairedDelimiter') {
    const right = argumentAt(source, to);
    const sized = `\\def${name}@sized#1{\\left${body} #1\\right${right.body ?? '.'}}`;
    return { to: right.to, tex: `\\def${name}{\\@ifstar${name}@sized${name}@sized}${sized}` };
  }
  return { to, tex: commandAsDef(name, Number(head[3] ?? 0), head[4], body) };
}

/** The complete definitions in `source`, in order. A half-typed one is left out. */
export function findDefinitions(source: string): Definition[] {
  const definitions: Definition[] = [];
  let at = 0;
  for (let definer; (definer = matchAt(DEFINER, source, at));) {
    const { to, tex } = definer[1] ? readDefinition(source, definer) : { to: definer.index + 2 };
    if (tex) definitions.push({ from: definer.index, to, tex });
    at = to;
  }
  return definitions;
}
