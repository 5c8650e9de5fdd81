// Mammoth drops equations, automatic numbers and charts. Each is rewritten here as a run of text
// with a style id of its own, which `PREPROCESS_STYLE_MAP` turns into the preview's markup.

import { convertEquation } from './docxEquations';
import type { ParagraphNumberer } from './docxNumbering';
import { findChild, findDescendants } from './docxXml';
import { createElementFactory } from '../passages/elementFactory';

export const PREPROCESS_STYLE_MAP = [
  "r.FoxleafInlineMath => span[data-math='inline']:fresh",
  "r.FoxleafDisplayMath => span[data-math='display']:fresh",
  'r.FoxleafNumber => span.doc-number:fresh',
  'r.FoxleafGraphic => span.doc-graphic:fresh',
];

function createRun(root: Element, styleId: string, text: string): Element {
  const createElement = createElementFactory(root);
  const style = createElement('w:rStyle');
  style.setAttributeNS(root.namespaceURI, 'w:val', styleId);
  return createElement('w:r', createElement('w:rPr', style), createElement('w:t', text));
}

function replaceEquations(root: Element): void {
  for (const display of findDescendants(root, 'oMathPara')) {
    const formulas = findDescendants(display, 'oMath').map(convertEquation);
    display.replaceWith(...formulas.map((tex) => createRun(root, 'FoxleafDisplayMath', tex)));
  }
  for (const equation of findDescendants(root, 'oMath')) {
    equation.replaceWith(createRun(root, 'FoxleafInlineMath', convertEquation(equation)));
  }
}

function replaceGraphics(root: Element): void {
  for (const drawing of findDescendants(root, 'drawing')) {
    const schema = findDescendants(drawing, 'graphicData')[0]?.getAttribute('uri') ?? '';
    if (schema.endsWith('/chart')) drawing.replaceWith(createRun(root, 'FoxleafGraphic', 'Chart'));
    if (schema.endsWith('/diagram'))
      drawing.replaceWith(createRun(root, 'FoxleafGraphic', 'SmartArt'));
  }
}

function insertNumbers(root: Element, numberer: ParagraphNumberer): void {
  for (const paragraph of findDescendants(root, 'p')) {
    const properties = findChild(paragraph, 'pPr');
    const isDeleted = findChild(properties, 'rPr', 'del') !== undefined;
    if (!properties || isDeleted) continue;
    const label = numberer.getNextLabel(paragraph);
    if (label) properties.after(createRun(root, 'FoxleafNumber', `${label} `));
  }
}

/** Modifies `root`, the root element of the main part or of a notes part. */
export function preprocessPart(root: Element, numberer: ParagraphNumberer): void {
  // Mammoth reads only `mc:Fallback`. The same paragraphs in `mc:Choice` would be counted twice.
  for (const choice of findDescendants(root, 'Choice')) choice.remove();
  replaceEquations(root);
  replaceGraphics(root);
  insertNumbers(root, numberer);
}
