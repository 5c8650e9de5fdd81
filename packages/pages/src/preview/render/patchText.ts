import { decodeHTML } from 'entities/decode';

/** The tags that render the same whatever text they hold, unlike tables, tasks and code blocks. */
const PROSE_TAG =
  /<\/?(?:a|b|blockquote|br|code|del|div|em|h[1-6]|i|li|mark|ol|p|span|strong|sub|sup|ul)(?: [\w-]+(?:="[^"<>]*")?)*>/g;

/** The start of any other markup, or a character that the HTML parser would change. */
const NOT_PLAIN_TEXT = /[<\0\r]/;

const getTextRuns = (html: string): string[] => html.split(PROSE_TAG).filter((run) => run !== '');

/** Replaces each run of text with one placeholder. */
const getMarkup = (html: string): string => html.replace(/(^|>)[^<]+/g, '$1_');

/** The text nodes in document order, with each node that has a signature in place of its content. */
function getLeafNodes(parent: Node, signatures: WeakMap<Node, string>): Node[] {
  return [...parent.childNodes].flatMap((node) =>
    node instanceof Text || signatures.has(node) ? node : getLeafNodes(node, signatures),
  );
}

/**
 * Updates `element`, which shows `oldHtml`, if `newHtml` differs from that in one run of prose. Most
 * keys do no more, and so need no parsing or sanitising. Returns whether it was updated.
 */
export function patchText(
  element: Element,
  oldHtml: string,
  newHtml: string,
  signatures: WeakMap<Node, string>,
): boolean {
  if (getMarkup(oldHtml) !== getMarkup(newHtml)) return false;
  const oldRuns = getTextRuns(oldHtml);
  const newRuns = getTextRuns(newHtml);
  if (newRuns.some((run) => NOT_PLAIN_TEXT.test(run))) return false;

  const leafNodes = getLeafNodes(element, signatures);
  if (leafNodes.length !== oldRuns.length) return false;
  const runs = leafNodes.map((node, index) => ({
    node,
    oldText: decodeHTML(oldRuns[index] ?? ''),
    newText: decodeHTML(newRuns[index] ?? ''),
  }));
  if (runs.some(({ node, oldText }) => node instanceof Text && node.data !== oldText)) return false;

  const [change, ...otherChanges] = runs.filter(({ oldText, newText }) => oldText !== newText);
  // A formula's node is an element, and needs typesetting.
  if (!(change?.node instanceof Text) || otherChanges.length > 0) return false;
  change.node.data = change.newText;
  return true;
}
