function copyAttributes(live: Element, draft: Element): void {
  for (const name of live.getAttributeNames()) {
    // The reader opened it, not the text.
    if (name !== 'open' && !draft.hasAttribute(name)) live.removeAttribute(name);
  }
  for (const { name, value } of draft.attributes) {
    if (live.getAttribute(name) !== value) live.setAttribute(name, value);
  }
  if (live instanceof HTMLInputElement) live.checked = draft.hasAttribute('checked');
}

/**
 * Makes the children of `live` equal to those of `draft` with few changes, so that a key costs
 * little layout, and focus and inner scrolling survive it. A node with a signature is compared by
 * that alone. `replaced` learns which node each newcomer pushed out.
 */
export function patchChildren(
  live: Element,
  draft: Element,
  signatures: WeakMap<Node, string>,
  replaced: Map<Node, Node>,
): void {
  const olds = [...live.childNodes];
  const news = [...draft.childNodes];
  for (const extra of olds.slice(news.length)) extra.remove();
  news.forEach((node, index) => {
    const old = olds[index];
    if (!old) {
      live.append(node);
    } else if (old.nodeName !== node.nodeName || signatures.get(old) !== signatures.get(node)) {
      replaced.set(node, old);
      old.replaceWith(node);
    } else if (!(old instanceof Element && node instanceof Element)) {
      if (old.nodeValue !== node.nodeValue) old.nodeValue = node.nodeValue;
    } else if (!signatures.has(node)) {
      copyAttributes(old, node);
      patchChildren(old, node, signatures, replaced);
    }
  });
}
