import { knownFileType } from '@foxleaf/core/items/fileTypes';

import { highlightedHtml } from '../../../packages/pages/src/editor/highlight';

jest.mock('../../../packages/pages/src/bridge/connect', () => ({
  loadPart: () => import('../../../packages/pages/src/parts/languages'),
}));

const EXTENSIONS =
  'c cpp cs cmake css scss dart diff dockerfile go groovy hs html ini java js json jl kt lua mk ' +
  'pl php ps1 proto py r rb rs scala sh sql swift sty toml ts xml yml';

test('every file type with a language is coloured, and keeps its text', async () => {
  const code = '+ x = "a";\n# 1 %\n<b c="d">';
  for (const extension of EXTENSIONS.split(' ')) {
    const html = await highlightedHtml(code, knownFileType({ name: 'a', extension }).language);
    expect([extension, html]).toEqual([extension, expect.stringContaining('class="tok-')]);
    expect(html.replace(/<\/?span[^>]*>/g, '')).toBe(
      '+ x = &quot;a&quot;;\n# 1 %\n&lt;b c=&quot;d&quot;&gt;',
    );
  }
});

test('a fence may use an alias in any letter case, or name no known language', async () => {
  expect(await highlightedHtml('let a', 'JS')).toContain('<span class="tok-keyword">let</span>');
  expect(await highlightedHtml('{"a": 1}', 'jsonc')).toContain('tok-propertyName');
  expect(await highlightedHtml('a', 'constructor')).toBeNull();
});
