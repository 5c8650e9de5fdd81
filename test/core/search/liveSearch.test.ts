import { Emitter } from '@foxleaf/core/async/emitter';
import { createLiveSearch } from '@foxleaf/core/search/liveSearch';

function slowIndex() {
  const changes = new Emitter();
  const runs = [];
  const heard = [];
  const search = (query, options) =>
    new Promise((resolve) => runs.push({ query, ...options, finish: async () => resolve({}) }));
  const live = createLiveSearch({ search, subscribe: changes.subscribe }, ({ query }) =>
    heard.push(query),
  );
  return { ask: (query) => live.ask(query && { query, filter: 'all' }), changes, runs, heard };
}

test('a slow query never overwrites a newer one', async () => {
  const { ask, runs, heard } = slowIndex();
  ask('slow');
  ask('quick');
  await runs[1].finish();
  runs[0].onProgress({});
  await runs[0].finish();
  expect(heard).toEqual(['quick']);
  expect(runs[0].signal.aborted).toBe(true);
});

test('changes during a search lead to one more, and none once it is left', async () => {
  const { ask, changes, runs, heard } = slowIndex();
  ask('fern');
  for (const change of ['results', 'summaries', 'results']) changes.emit(change);
  await runs[0].finish();
  await runs[1].finish();
  changes.emit('summaries');
  ask(null);
  changes.emit('results');
  expect(runs).toHaveLength(2);
  expect(heard).toEqual(['fern', 'fern']);
});
