import { LIMITS } from '@foxleaf/core/limits';

import { addFile, launch } from '../../support/library';

jest.useFakeTimers();

const hex = (digits) => Buffer.from(digits, 'hex');
const utf16 = (text) => Buffer.from(text, 'utf16le');

async function read(content, maxBytes) {
  const library = await launch();
  const { id } = await addFile(library, 'file.txt', content);
  return (await library.readText(id, maxBytes)).text;
}

test.each([
  ['an empty file', '', ''],
  ['a short Windows file', hex('7468e9'), 'thé'],
  [
    'Windows punctuation',
    Buffer.from('\x93Caf\xe9\x94 costs \x805.', 'latin1'),
    '“Café” costs €5.',
  ],
  ['Windows Cyrillic', hex('cff0e8e2e5f22c20eae0ea20e4e5ebe03f'), 'Привет, как дела?'],
  ['Shift JIS', hex('82b182f182c982bf82cd814190a28a458142'), 'こんにちは、世界。'],
  ['Korean', hex('bec8b3e7c7cfbcbcbfe420bfa9b7afbad0'), '안녕하세요 여러분'],
  ['a byte-order mark', '\ufeff# Plan', '# Plan'],
  ['UTF-16 LE', utf16('\ufeffthé\r\n👍'), 'thé\n👍'],
  ['UTF-16 BE', utf16('\ufeffthé').swap16(), 'thé'],
  ['mixed line ends', 'a\r\nb\rc\n', 'a\nb\nc\n'],
])('reads %s', async (_, content, text) => {
  expect(await read(content)).toBe(text);
});

test.each([
  ['one late accent', `${'plain '.repeat(60_000)}é`],
  ['a declaration left from before an edit', '<meta charset="windows-1252">thé'],
  ['TeX that resembles HZ', 'see~{abcd~} and~{efgh~}'],
  ['text that resembles UTF-7', 'Hi Mom -+Jjo--! +ZeVnLIqe-'],
  ['a stray NUL', 'name,city\nZoë\0,Köln\nJosé,Málaga\n'],
  ['terminal colours', '\x1b[1mdone ✓\x1b(B\x1b[m'],
  ['the start of a binary format', 'GIF89a is a signature, né'],
])('UTF-8 with %s stays as it is', async (_, text) => {
  expect(await read(text)).toBe(text);
});

test.each([
  ['UTF-8', Buffer.from('the é林👍 end'), 'the é林👍 end'],
  ['UTF-16', utf16('\ufeffé林👍 end'), 'é林👍 end'],
])('%s cut at any byte gives whole characters', async (_, bytes, text) => {
  const starts = new Set();
  for (let maxBytes = 1; maxBytes <= bytes.length; maxBytes++)
    starts.add(await read(bytes, maxBytes));
  starts.delete('');
  expect([...starts]).toEqual([...text].map((_, index, all) => all.slice(0, index + 1).join('')));
});

test('a text past the limit is refused unread, but its start can be read', async () => {
  const library = await launch();
  const { id } = await addFile(library, 'big.log', Buffer.alloc(LIMITS.editableBytes + 1, 'a'));
  await expect(library.readText(id)).rejects.toThrow('20 MB');
  expect(library.storage.count('read')).toBe(0);
  expect((await library.readText(id, 3)).text).toBe('aaa');
});

test.each([
  ['short Latin-1', Buffer.from('thé', 'latin1'), true],
  ['long Latin-1', Buffer.from('Un thé, un café. '.repeat(100), 'latin1'), false],
  ['short UTF-8', Buffer.from('thé'), false],
  ['short ASCII', Buffer.from('tea'), false],
])('isEncodingUncertain for %s', async (_name, bytes, expected) => {
  const library = await launch();
  const { id } = await addFile(library, 'menu.txt', bytes);
  expect((await library.readText(id)).isEncodingUncertain).toBe(expected);
});
