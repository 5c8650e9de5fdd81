import { createChannel } from '@foxleaf/pages/protocol/channel';

function connect(remote, carry = (frame) => [frame]) {
  const frames = [];
  const near = createChannel((frame) => {
    frames.push(frame);
    carry(frame, frames.length).forEach(far.receive);
  }, {});
  const far = createChannel((frame) => near.receive(frame), remote);
  return { near, frames };
}

const throughUtf8 = (frame) => [Buffer.from(frame).toString()];

test('a question gets its answer, or the failure', async () => {
  const { near } = connect({
    double: (value) => value * 2,
    fail: () => Promise.reject(new Error('No')),
  });
  await expect(near.ask('double', 21)).resolves.toBe(42);
  await expect(near.ask('fail')).rejects.toThrow('No');
});

test.each(['', 'x'])('long text crosses in chunks without splitting a character', async (pad) => {
  const text = pad + '🦊'.repeat(600_000);
  const { near, frames } = connect({ same: (value) => value === text }, throughUtf8);
  await expect(near.ask('same', text)).resolves.toBe(true);
  expect(frames).toHaveLength(3);
});

test.each([1, 2, 3])('a message that lost chunk %i is dropped, and the next arrives', (lost) => {
  const heard = [];
  const { near } = connect({ note: (text) => heard.push(text.length) }, (frame, number) =>
    number === lost ? [] : [frame],
  );
  near.tell('note', 'a'.repeat(1_200_000));
  near.tell('note', 'next');
  expect(heard).toEqual([4]);
});

test('closing rejects open and later questions', async () => {
  const { near } = connect({ wait: () => new Promise(() => {}) });
  const waiting = near.ask('wait');
  near.close();
  await expect(waiting).rejects.toThrow('gone');
  await expect(near.ask('wait')).rejects.toThrow('gone');
});
