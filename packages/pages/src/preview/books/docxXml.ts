// Names are matched without their namespace, which differs between Strict and Transitional OOXML.

export function findChildren(parent: Element | undefined, name: string): Element[] {
  return [...(parent?.children ?? [])].filter(({ localName }) => localName === name);
}

/** Follows `path` one child at a time. */
export function findChild(parent: Element | undefined, ...path: string[]): Element | undefined {
  return path.reduce((element, name) => findChildren(element, name)[0], parent);
}

export function findDescendants(root: Element, name: string): Element[] {
  return [...root.getElementsByTagNameNS('*', name)];
}

function getAttribute(element: Element | undefined, name: string): string | undefined {
  return element?.getAttributeNS(element.namespaceURI, name) ?? undefined;
}

/** The `val` attribute of the element at `path`. */
export function getValue(parent: Element | undefined, ...path: string[]): string | undefined {
  return getAttribute(findChild(parent, ...path), 'val');
}

/** The children called `name`, keyed by their attribute `key`. */
export function indexChildren(
  parent: Element | undefined,
  name: string,
  key: string,
): Map<string | undefined, Element> {
  return new Map(
    findChildren(parent, name).map((child) => [getAttribute(child, key) ?? '', child]),
  );
}
