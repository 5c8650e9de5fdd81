/** @jest-environment jsdom */
import { renderToString } from 'katex';

import { convertEquation } from '../../../packages/pages/src/preview/books/docxEquations';
import { ParagraphNumberer } from '../../../packages/pages/src/preview/books/docxNumbering';
import { createParagraph, createWordPart } from '../../support/books';

const parsePart = (content) =>
  new DOMParser().parseFromString(createWordPart('part', content), 'text/xml').documentElement;

describe('an equation', () => {
  /** Adds the `m:` prefix to each name in `shorthand`, and wraps its bare text in runs. */
  const expandOmml = (shorthand) =>
    shorthand.replace(/(?<!<t)>([^<]+)</g, '><r><t>$1</t></r><').replace(/<\/?| (?=val=)/g, '$&m:');

  const CASES = [
    ['<f><num>a</num><den>b</den></f>', String.raw`\frac{a}{b}`],
    ['<f><fPr><type val="noBar"/></fPr><num>n</num><den>k</den></f>', String.raw`{{n}\atop{k}}`],
    ['<sSubSup><e>x</e><sub>i</sub><sup>2</sup></sSubSup>', '{x}_{i}^{2}'],
    ['<rad><deg/><e>x</e></rad>', String.raw`\sqrt{x}`],
    ['<rad><deg>3</deg><e>x</e></rad>', String.raw`\sqrt[{3}]{x}`],
    ['<nary><sub>0</sub><sup>1</sup><e>x</e></nary>', '∫_{0}^{1}{x}'],
    ['<nary><naryPr><chr val="∑"/></naryPr><sub>i</sub><e>x</e></nary>', '∑_{i}^{}{x}'],
    ['<d><e>a</e><e>b</e></d>', String.raw`\left( a|b\right)`],
    ['<d><dPr><begChr val="{"/><endChr val=""/></dPr><e>x</e></d>', String.raw`\left\{ x\right.`],
    ['<acc><e>x</e></acc>', String.raw`\hat{x}`],
    [
      '<m><mr><e>a</e><e>b</e></mr><mr><e>[c]</e><e>d</e></mr></m>',
      String.raw`\begin{matrix}a&b\\{}[c]&d\end{matrix}`,
    ],
    [
      '<eqArr><e>a&amp;=1</e><e>b&amp;=2</e></eqArr>',
      String.raw`\begin{darray}{l}a=1\\{}b=2\end{darray}`,
    ],
    ['<r><rPr><scr val="double-struck"/></rPr><t>R</t></r>', String.raw`\mathbb{R}`],
    ['<r><rPr><nor/></rPr><t>5% off</t></r>', String.raw`\text{5{\char37}\ off}`],
    ['<box><e>{α}</e></box>', String.raw`{\char123}α{\char125}`],
  ];

  test.each(CASES)('%s becomes %s', (shorthand, expected) => {
    expect(convertEquation(parsePart(expandOmml(shorthand)))).toBe(expected);
  });

  test('is converted to TeX that KaTeX accepts', () => {
    for (const [, tex] of CASES) expect(() => renderToString(tex, { strict: false })).not.toThrow();
  });
});

describe('automatic numbering', () => {
  const createLevel = (index, format, template) =>
    `<w:lvl w:ilvl="${index}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${template}"/></w:lvl>`;
  const NUMBERING = `
    <w:abstractNum w:abstractNumId="0">
      ${createLevel(0, 'decimal', '%1.')}
      ${createLevel(1, 'lowerLetter', '%1(%2)')}
      ${createLevel(2, 'upperRoman', '%3')}
    </w:abstractNum>
    <w:abstractNum w:abstractNumId="1">${createLevel(0, 'bullet', '•')}</w:abstractNum>
    <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>
    <w:num w:numId="2"><w:abstractNumId w:val="1"/></w:num>
    <w:num w:numId="3">
      <w:abstractNumId w:val="0"/>
      <w:lvlOverride w:ilvl="0"><w:startOverride w:val="7"/></w:lvlOverride>
    </w:num>`;
  const [NUMBERED, BULLETED, RESTARTED] = [1, 2, 3];
  const STYLES = `
    <w:style w:styleId="Heading1"><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr></w:style>
    <w:style w:styleId="Clause"><w:basedOn w:val="Heading1"/></w:style>
    <w:style w:styleId="Cycle"><w:basedOn w:val="Cycle"/></w:style>`;

  const createItem = (listId, level = 0) =>
    createParagraph(
      '',
      `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="${listId}"/></w:numPr>`,
    );
  const createStyled = (styleId) => createParagraph('', `<w:pStyle w:val="${styleId}"/>`);

  function getLabels(paragraphs) {
    const numberer = new ParagraphNumberer(parsePart(NUMBERING), parsePart(STYLES));
    const { children } = parsePart(paragraphs.join(''));
    return Array.from(children, (paragraph) => numberer.getNextLabel(paragraph));
  }

  test('continues after another list', () => {
    const items = [NUMBERED, BULLETED, NUMBERED].map((listId) => createItem(listId));
    expect(getLabels(items)).toEqual(['1.', '', '2.']);
  });

  test('restarts a level under each new parent', () => {
    const items = [0, 1, 1, 2, 0, 1].map((level) => createItem(NUMBERED, level));
    expect(getLabels(items)).toEqual(['1.', '1(a)', '1(b)', 'I', '2.', '2(a)']);
  });

  test('applies a start override once', () => {
    const items = [NUMBERED, RESTARTED, RESTARTED].map((listId) => createItem(listId));
    expect(getLabels(items)).toEqual(['1.', '7.', '8.']);
  });

  test('is inherited through styles', () => {
    expect(getLabels(['Heading1', 'Clause', 'Cycle'].map(createStyled))).toEqual(['1.', '2.', '']);
  });
});
