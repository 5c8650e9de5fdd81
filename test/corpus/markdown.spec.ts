import { expect, test } from '@playwright/test';

import { createRandom } from '../../bench/inputs/random';
import { createTypesetter } from '../../packages/pages/src/preview/math/typeset';
import { corpusFiles, corpusText } from '../support/corpus';
import {
  asOneDocument,
  blockwiseAndWhole,
  editAtRandom,
  formulasOf,
  htmlOf,
  openNote,
} from '../support/markdown';

/** The CommonMark examples that a feature changes on purpose. */
const CHANGED = {
  '[[links]]': [590],
  'GitHub’s autolinks': [602, 606, 608, 611, 612],
};

/** These name headings that their authors have since renamed. */
const STALE_LINKS = {
  'markdown/chinese-command-line.md': ['one-liners'],
  'markdown/readme-github-stats.md': [
    'deploy-on-your-own',
    'github-actions-recommended',
    'self-hosted-vercelother-recommended',
  ],
};

const commonMark = () => JSON.parse(corpusText('markdown/commonmark-spec.json'));

const gfmExtensions = () =>
  JSON.parse(corpusText('markdown/gfm-spec.json')).filter(
    ({ section }) => section.endsWith('(extension)') && !section.startsWith('Disallowed'),
  );

/** Leaves out heading ids and `disabled`, since here anchors work and tasks can be ticked. */
const comparable = (html) =>
  asOneDocument(
    html
      .replace(/(<h\d) id="[^"]*"/g, '$1')
      .replace(/<input [^>]*>/g, (box) =>
        box.includes('checked') ? '<input checked>' : '<input>',
      ),
  );

const failing = (examples) =>
  examples
    .filter(({ markdown, html }) => comparable(htmlOf(markdown)) !== comparable(html))
    .map(({ example }) => example);

test('646 of CommonMark’s 652 examples pass', () => {
  expect(commonMark()).toHaveLength(652);
  expect(failing(commonMark())).toEqual(Object.values(CHANGED).flat());
});

test('every GFM extension example but the tag filter’s passes', () => {
  expect(gfmExtensions()).toHaveLength(23);
  expect(failing(gfmExtensions())).toEqual([]);
});

test('block-wise output equals whole-document output on each example, and after edits', () => {
  const random = createRandom(1);
  const differing = [];
  for (const { markdown } of [...commonMark(), ...gfmExtensions()]) {
    const note = openNote(markdown);
    for (let turn = 0; turn <= 8; turn++) {
      if (turn > 0) editAtRandom(note, random);
      const [blockwise, whole] = blockwiseAndWhole(note);
      if (blockwise !== whole) differing.push(note.text());
    }
  }
  expect(differing).toEqual([]);
});

for (const file of corpusFiles('markdown', /\.md$/)) {
  test(`${file} has small blocks, sound formulas and working anchors`, () => {
    const note = openNote(corpusText(file));
    expect(Math.max(...note.blocks().map(({ from, to }) => to - from))).toBeLessThan(5000);

    const failed = formulasOf(note).filter(({ tex, display, prelude }) =>
      createTypesetter(prelude)(tex, display).includes('math-error'),
    );
    expect(failed).toEqual([]);

    const ids = [...note.html().matchAll(/href="#([^"]+)"/g)].map(([, id]) =>
      decodeURIComponent(id),
    );
    const dead = [...new Set(ids)].filter((id) => note.content.anchor(id) === null);
    expect(dead).toEqual(STALE_LINKS[file] ?? []);
  });
}
