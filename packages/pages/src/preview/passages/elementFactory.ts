type ElementFactory = (name: string, ...children: (Element | string)[]) => Element;

/** The returned function creates elements in the document and the namespace of `reference`. */
export function createElementFactory(reference: Element): ElementFactory {
  return (name, ...children) => {
    const element = reference.ownerDocument.createElementNS(reference.namespaceURI, name);
    element.append(...children);
    return element;
  };
}
