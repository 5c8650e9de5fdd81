import { asPrinted, parseNotebook } from '../../../packages/pages/src/preview/notebook/cells';

const parseObject = (notebook) => parseNotebook(JSON.stringify(notebook));

const parseOutputs = (...outputs) =>
  parseObject({ cells: [{ cell_type: 'code', outputs }] }).cells[0].outputs;

test('reads a source that is saved as a string or as lines', () => {
  const cells = [
    { cell_type: 'markdown', source: ['# Rain\n', 'fell'] },
    { cell_type: 'code', source: 'x = 1' },
  ];
  expect(parseObject({ cells }).cells).toMatchObject([
    { kind: 'markdown', source: '# Rain\nfell' },
    { kind: 'code', source: 'x = 1' },
  ]);
});

test.each([
  [{ language_info: { name: 'R' } }, 'r'],
  [{ kernelspec: { language: 'julia' } }, 'julia'],
  [{}, 'python'],
])('takes the language from metadata %j', (metadata, expected) => {
  expect(parseObject({ cells: [], metadata }).language).toBe(expected);
});

test('reads nbformat 3', () => {
  const cells = [
    { cell_type: 'heading', level: 2, source: ['Rain'] },
    { cell_type: 'code', input: ['1 + 1'], outputs: [{ output_type: 'pyout', text: ['2'] }] },
  ];
  expect(parseObject({ worksheets: [{ cells }] }).cells).toMatchObject([
    { kind: 'markdown', source: '## Rain' },
    { kind: 'code', source: '1 + 1', outputs: [{ forms: { 'text/plain': '2' } }] },
  ]);
});

test('joins consecutive chunks of one stream', () => {
  const createChunk = (name, text) => ({ output_type: 'stream', name, text });
  const chunks = [
    createChunk('stdout', 'a'),
    createChunk('stdout', 'b'),
    createChunk('stderr', 'c'),
  ];
  expect(parseOutputs(...chunks)).toEqual([
    { kind: 'stdout', text: 'ab' },
    { kind: 'stderr', text: 'c' },
  ]);
});

test('names an error that has no traceback', () => {
  const error = { output_type: 'error', ename: 'KeyError', evalue: 'x', traceback: [] };
  expect(parseOutputs(error)).toEqual([{ kind: 'error', text: 'KeyError: x' }]);
});

test('strips terminal colour codes', () => {
  expect(asPrinted('\x1b[0;31mKeyError\x1b[0m')).toBe('KeyError');
});

test('keeps only the last state of a progress bar', () => {
  expect(asPrinted('10%\r50%\r100%\r\ndone\n')).toBe('100%\ndone');
});

test.each(['', '{"cells": [', 'null', '[]', '{"cells": 3}'])('rejects %j', (json) => {
  expect(parseNotebook(json)).toBeNull();
});
