import { markedText, stateOf } from './markedText';
import { createRandom } from '../../../bench/inputs/random';
import {
  findStatus,
  matches,
  replaceMatches,
  selectMatch,
  setQuery,
} from '../../../packages/pages/src/editor/matches';

const finding = (state, query) => state.update({ effects: setQuery.of(query) }).state;

test('a query is plain text, and only its letter case is ignored', () => {
  const total = (text, query) => findStatus(finding(stateOf(`‸${text}`), query)).total;
  expect(total('a.b A.B axb', 'a.b')).toBe(2);
  expect(total('\\frac{a-b}', '\\frac{a-')).toBe(1);
  expect(total('Été été ete', 'été')).toBe(2);
  expect(total('a b  c', '  ')).toBe(1);
});

test('stepping goes round both ends', () => {
  const state = finding(stateOf('‸ oak elm oak'), 'oak');
  expect(findStatus(state)).toEqual({ current: 0, total: 2 });
  expect(findStatus(selectMatch(state, 12, 1).state)).toEqual({ current: 1, total: 2 });
  expect(markedText(selectMatch(state, 1, -1).state)).toBe(' oak elm «oak»');
  expect(selectMatch(finding(state, 'ash'), 0, 1)).toBeNull();
});

test('a replacement is plain text, and needs a current match unless it is for all', () => {
  const state = finding(stateOf('«oak» Oak'), 'oak');
  expect(markedText(replaceMatches(state, '$&\\n', 'current').state)).toBe('$&\\n‸ Oak');
  expect(replaceMatches(state, 'oaks', 'all').state.sliceDoc()).toBe('oaks oaks');
  expect(replaceMatches(finding(stateOf('«elm» oak'), 'oak'), '', 'current')).toBeNull();
});

test.each(['aa', 'ab', 'b\na'])('matches of %j kept through edits equal a new scan', (query) => {
  const random = createRandom(7);
  let state = finding(stateOf('‸'), query);
  for (let step = 0; step < 400; step++) {
    const from = random.between(0, state.doc.length);
    const to = Math.min(state.doc.length, from + random.between(0, 2));
    const insert = random.pick(['a', 'aa', 'b', 'ab\n', '\n', '']);
    state = state.update({ changes: { from, to, insert } }).state;
    expect(state.field(matches)).toEqual(finding(state, query).field(matches));
  }
});

test('replacing very many matches is one change that keeps the cursor in its place', () => {
  const state = finding(stateOf(`${'Oak '.repeat(500)}x‸y${' oak'.repeat(500)}`), 'oak');
  const replacing = replaceMatches(state, '$&', 'all');
  expect(markedText(replacing.state)).toBe(`${'$& '.repeat(500)}x‸y${' $&'.repeat(500)}`);
  expect(replacing.changes.toJSON()).toHaveLength(1);
});
