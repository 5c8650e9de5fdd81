import * as fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@foxleaf/core/settings/settings';

import { contentsIn, contentsOf, startApp } from './app';
import { STEPS } from './steps';
import { PLATFORMS } from '../../support/library';
import { MemoryStorage } from '../../support/memoryStorage';

// jszip starts and ends its stream with this.
jest.useFakeTimers({ doNotFake: ['setImmediate'] });

const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(50));

function expectAgreement({ app, model }) {
  expect(contentsOf(app)).toEqual(contentsIn(model));
  expect(app.drafts.states()).toEqual({});
  const ranks = app.library
    .items()
    .map((item) => (item.pinned ? 1e14 + item.pinnedAt : item.updatedAt));
  expect(ranks).toEqual([...ranks].sort((a, b) => b - a));
}

test.each(PLATFORMS)('any run of actions agrees with a simple model on %s', (_, atomicCall) =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      const app = await startApp(new MemoryStorage({ atomicCall }));
      const world = { app, model: { items: new Map(), settings: DEFAULT_SETTINGS } };
      await STEPS.create(world);
      await STEPS.backup(world);
      for (const [turn, [name, choice]] of [...steps, ['kill', 0]].entries()) {
        if (world.model.items.size === 0) await STEPS.create(world);
        world.id = [...world.model.items.keys()][choice % world.model.items.size];
        world.word = `thé-${turn}`;
        await STEPS[name](world);
        expectAgreement(world);
      }
    }),
    { seed: 8, numRuns: 40 },
  ),
);
