/** GitHub's alerts, and Obsidian's callouts: any name, with optional `|metadata` and a fold sign. */
const ALERT = /^ {0,3}\[!([a-z][\w-]*)(?:\|[^\]\n]*)?\]([+-]?)(?:[ \t]+(.*))?(?=\n|$)/i;

/** The callout names that share an alert's colour and icon. Any other name is styled as a note. */
const NAMES_BY_KIND: Readonly<Record<string, readonly string[]>> = {
  tip: ['tip', 'hint', 'success', 'check', 'done', 'solution'],
  important: ['important', 'example', 'theorem', 'lemma', 'proposition', 'corollary'],
  warning: ['warning', 'attention', 'question', 'help', 'faq', 'exercise', 'problem'],
  caution: ['caution', 'danger', 'error', 'bug', 'failure', 'fail', 'missing'],
};

export interface AlertMarker {
  readonly raw: string;
  /** One of GitHub's five. */
  readonly kind: string;
  readonly title: string;
  readonly isFolded: boolean;
}

/** Reads the first line of an alert, if `source` starts with one. */
export function readAlertMarker(source: string): AlertMarker | undefined {
  const [raw, typedName = '', foldSign, title] = ALERT.exec(source) ?? [];
  if (!raw) return undefined;
  const name = typedName.toLowerCase();
  return {
    raw,
    kind: Object.keys(NAMES_BY_KIND).find((kind) => NAMES_BY_KIND[kind]?.includes(name)) ?? 'note',
    title: title?.trim() || name.charAt(0).toUpperCase() + name.slice(1),
    isFolded: foldSign === '-',
  };
}
