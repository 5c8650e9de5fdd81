/** One result in several forms, by media type. */
export type Bundle = Readonly<Partial<Record<string, string>>>;

export type Output =
  | { readonly kind: 'stdout' | 'stderr' | 'error'; readonly text: string }
  | { readonly kind: 'result'; readonly forms: Bundle };

export interface Cell {
  readonly kind: 'markdown' | 'code' | 'raw';
  readonly source: string;
  readonly outputs: readonly Output[];
  readonly attachments: ReadonlyMap<string, Bundle>;
}

interface Notebook {
  readonly language: string;
  readonly cells: readonly Cell[];
}

type Fields = Readonly<Partial<Record<string, unknown>>>;

/** Version 3 has short names for media types. */
const OLD_NAMES = new Map(
  Object.entries({
    text: 'text/plain',
    html: 'text/html',
    latex: 'text/latex',
    markdown: 'text/markdown',
    svg: 'image/svg+xml',
    png: 'image/png',
    jpeg: 'image/jpeg',
  }),
);

const TERMINAL_CODE = /\x1b(\[[0-?]*[ -/]*[@-~]|\][^\x07\x1b]*(\x07|\x1b\\)|\(B)/g;

const fieldsOf = (value: unknown): Fields =>
  typeof value === 'object' && value ? (value as Fields) : {};
const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

/** A text is saved whole, or as a list of its lines. */
function textOf(value: unknown, between = ''): string {
  return [value]
    .flat()
    .filter((line) => typeof line === 'string')
    .join(between);
}

/** What a terminal would be left showing: no colour codes, and a progress bar's last state. */
export function asPrinted(text: string): string {
  return text
    .replace(TERMINAL_CODE, '')
    .split('\n')
    .map((line) => line.replaceAll('\b', '').split('\r').filter(Boolean).pop() ?? '')
    .join('\n')
    .trimEnd();
}

function bundleOf(value: unknown): Bundle {
  return Object.fromEntries(
    Object.entries(fieldsOf(value)).map(([type, form]) => [
      OLD_NAMES.get(type) ?? type,
      textOf(form),
    ]),
  );
}

function outputOf(output: Fields): Output {
  const { output_type: type, traceback, ename, evalue } = output;
  if (type === 'stream') {
    const kind = (output.name ?? output.stream) === 'stderr' ? 'stderr' : 'stdout';
    return { kind, text: textOf(output.text) };
  }
  if (type === 'error' || type === 'pyerr') {
    return { kind: 'error', text: textOf(traceback, '\n') || textOf([ename, evalue], ': ') };
  }
  return { kind: 'result', forms: bundleOf(output.data ?? output) };
}

/** A stream is saved in as many pieces as it was flushed in. */
function outputsOf(saved: unknown): Output[] {
  const outputs: Output[] = [];
  for (const output of listOf(saved).map(fieldsOf).map(outputOf)) {
    const last = outputs.at(-1);
    const isStream = output.kind === 'stdout' || output.kind === 'stderr';
    if (!isStream || last?.kind !== output.kind) outputs.push(output);
    else outputs.splice(-1, 1, { ...output, text: last.text + output.text });
  }
  return outputs;
}

function cellOf(cell: Fields): Cell {
  const { cell_type: type, level } = cell;
  const text = textOf(cell.source ?? cell.input);
  const marks = '######'.slice(0, Number(level) || 1);
  const attachments = Object.entries(fieldsOf(cell.attachments));
  return {
    kind: type === 'code' || type === 'raw' ? type : 'markdown',
    source: type === 'heading' ? `${marks} ${text.replaceAll('\n', ' ')}` : text,
    outputs: outputsOf(cell.outputs),
    attachments: new Map(attachments.map(([name, forms]) => [name, bundleOf(forms)])),
  };
}

/** Reads nbformat 3 and 4. Null for anything else. */
export function parseNotebook(json: string): Notebook | null {
  let saved: Fields;
  try {
    saved = fieldsOf(JSON.parse(json));
  } catch {
    return null;
  }
  if (!Array.isArray(saved.cells ?? saved.worksheets)) return null;
  const cells = [saved, ...listOf(saved.worksheets)]
    .flatMap((sheet) => listOf(fieldsOf(sheet).cells))
    .map(fieldsOf);
  const { language_info: info, kernelspec } = fieldsOf(saved.metadata);
  const language = fieldsOf(info).name ?? fieldsOf(kernelspec).language ?? cells[0]?.language;
  return { language: textOf(language).toLowerCase() || 'python', cells: cells.map(cellOf) };
}
