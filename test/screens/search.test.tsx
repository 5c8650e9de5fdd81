import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { services } from '../../apps/mobile/src/stores/services';
import { findDocumentPage } from '../support/doubles/pages';
import { chooseAction, note, openCard, press, renderLibrary } from '../support/screenSteps';

const type = (query) => fireEvent.changeText(screen.getByLabelText('Search files'), query);

test('typing is debounced, results follow a delete, and only a content hit carries its query', async () => {
  await renderLibrary([
    note('Plums', { content: 'Stone fruit' }),
    note('Jam', { content: 'Boil the PLUMS' }),
  ]);
  await press('Search', 'tab');
  const search = jest.spyOn(services().index, 'search');
  for (const typed of ['p', 'pl', 'plum']) type(typed);
  await screen.findByText('PLUM');
  expect(search.mock.calls.map(([query]) => query)).not.toContain('pl');

  await openCard('Plums');
  expect((await findDocumentPage(({ text }) => text === 'Stone fruit')).document.query).toBeNull();
  await press('Back');
  await openCard('Jam');
  expect((await findDocumentPage(({ text }) => text !== 'Stone fruit')).document.query).toBe(
    'plum',
  );
  await press('Back');

  await chooseAction('Jam', 'Delete');
  await press('Delete');
  await waitFor(() => expect(screen.queryAllByText(/ matches$/)).toHaveLength(1));
});

test('results are called incomplete until a PDF is read, by a new page if the first broke', async () => {
  let finishOpening;
  const opening = new Promise((resolve) => (finishOpening = resolve));
  const pages = {
    open: jest.fn(() => opening).mockRejectedValueOnce(new Error('Out of memory')),
    nextPages: jest.fn(() => []).mockReturnValueOnce(['Cover', 'A compact space']),
  };
  await renderLibrary([{ fileName: 'sets.pdf', content: '%PDF' }], { pages });
  await press('Search', 'tab');
  type('compact');
  await screen.findByText('Results are incomplete: still reading 1 file.');

  await act(async () => finishOpening('opened'));
  await screen.findByText('1 match · page 2');
  expect(screen.queryByText(/incomplete/)).toBeNull();
  await openCard('sets.pdf');
  expect((await screen.findByTestId('pdf')).props.firstPage).toBe(1);
});

test('a second tap on the Search tab focuses the query box', async () => {
  jest.useFakeTimers();
  await renderLibrary([note('Plums')]);
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
  await press('Search', 'tab');
  expect(focus).not.toHaveBeenCalled();
  await press('Search', 'tab');
  expect(focus).toHaveBeenCalledTimes(1);
});
