const literal = (text: string): string => `(${text.replace(/[()\\]/g, '\\$&')})`;

function drawing([heading = '', ...lines]: string[]): string {
  const body = lines.map((line) => `${literal(line)} '`).join(' ');
  return (
    '1 .7 .49 rg 48 498 40 4 re f .2 .15 .12 rg ' +
    `BT /Bold 22 Tf 48 516 Td ${literal(heading)} Tj /Plain 12 Tf 18 TL 0 -16 Td ${body} ET`
  );
}

/** An A5 PDF of ASCII text. The first line of each page is its heading. */
export function textPdf(pages: readonly string[]): string {
  const font = (name: string): string => `<</Type/Font/Subtype/Type1/BaseFont/${name}>>`;
  const fonts = `<</Plain${font('Helvetica')}/Bold${font('Helvetica-Bold')}>>`;
  const kids = pages.map((_, index) => `${3 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${kids}]/MediaBox[0 0 420 595]/Resources<</Font${fonts}>>>>`,
    ...pages.flatMap((page, index) => {
      const stream = drawing(page.trim().split('\n'));
      return [
        `<</Type/Page/Parent 2 0 R/Contents ${4 + 2 * index} 0 R>>`,
        `<</Length ${stream.length}>>\nstream\n${stream}\nendstream`,
      ];
    }),
  ];

  let file = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\n`;
  return `${file}${table}${trailer}startxref\n${file.length}\n%%EOF\n`;
}
