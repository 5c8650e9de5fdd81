import licences from '../../apps/mobile/assets/licences.json';
import mobile from '../../apps/mobile/package.json';
import core from '../../packages/core/package.json';
import pages from '../../packages/pages/package.json';

test('About credits every dependency that ships (`npm run licences` renews the list)', () => {
  const credited = licences.packages.map(({ name }) => name);
  const missing = [mobile, core, pages]
    .flatMap(({ dependencies }) => Object.keys(dependencies))
    .filter((name) => !name.startsWith('@foxleaf/') && !credited.includes(name));
  expect(missing).toEqual([]);
});
