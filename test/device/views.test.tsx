import './phone/install';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { IOS } from './phone/disk';
import { PdfView } from '../../apps/mobile/src/device/PdfView';
import { storage } from '../../apps/mobile/src/device/storage';
import { WebPage } from '../../apps/mobile/src/device/WebPage';

const mocks = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));

describe('the PDF view', () => {
  const layOut = (width, height) =>
    fireEvent(screen.getByTestId('pdf-frame'), 'layout', {
      nativeEvent: { layout: { width, height } },
    });
  const nativeProps = () => JSON.parse(JSON.stringify(screen.getByTestId('native-pdf').props));

  async function show(content) {
    await storage.writeFile('book.pdf', content);
    const props = { ref: createRef(), ...mocks('onLoad', 'onPage', 'onZoom', 'onError') };
    render(<PdfView path="book.pdf" firstPage={2} {...props} />);
    expect(screen.queryByTestId('native-pdf')).toBeNull();
    layOut(390, 700);
    return props;
  }

  test('turns pages without changing a prop, which would reload the document', async () => {
    const props = await show('%PDF 9 pages');
    const frozen = nativeProps();
    expect(frozen).toMatchObject({ page: 3, enablePaging: true, horizontal: true, fitPolicy: 2 });

    act(() => props.ref.current.showPage(5));
    screen.rerender(<PdfView path="book.pdf" firstPage={5} {...props} />);
    layOut(390, 700);
    expect(props.onLoad.mock.calls).toEqual([[9]]);
    expect(props.onPage.mock.calls).toEqual([[2], [5]]);
    expect(nativeProps()).toEqual(frozen);
  });

  test('keeps its page and drops the zoom when the phone is turned', async () => {
    const { onPage, onZoom } = await show('%PDF 9 pages');
    fireEvent(screen.getByTestId('native-pdf'), 'pageChanged', 7, 9);
    fireEvent(screen.getByTestId('native-pdf'), 'scaleChanged', 1.000001);
    expect(onZoom).toHaveBeenLastCalledWith(false);
    fireEvent(screen.getByTestId('native-pdf'), 'scaleChanged', 2);
    expect(onZoom).toHaveBeenLastCalledWith(true);

    layOut(700, 390);
    expect(nativeProps().page).toBe(7);
    expect(onPage).toHaveBeenLastCalledWith(6);
    expect(onZoom).toHaveBeenLastCalledWith(false);
  });

  test('reports a file that it cannot open', async () => {
    expect((await show('locked')).onError).toHaveBeenCalledTimes(1);
  });
});

describe('the web page', () => {
  function show() {
    const props = mocks('onFrame', 'onGone');
    const page = () => <WebPage ref={createRef()} html="<p>Hi</p>" title="Note" {...props} />;
    render(page());
    return { ...props, page, native: screen.getByTestId('webview').props };
  }

  test('loads its own HTML once, and follows no address', () => {
    const { onFrame, page, native } = show();
    screen.rerender(page());
    expect(onFrame.mock.calls).toEqual([['ready']]);
    expect(screen.getByTestId('webview').props.source).toBe(native.source);

    const allows = (url, navigationType) =>
      native.onShouldStartLoadWithRequest({ url, navigationType });
    expect(allows('https://example.com/', 'other')).toBe(false);
    expect(allows(native.source.baseUrl, 'click')).toBe(false);
  });

  test('keeps the identity of dataDetectorTypes, which iOS reads only at mount', () => {
    const { page, native } = show();
    screen.rerender(page());
    expect(screen.getByTestId('webview').props.dataDetectorTypes).toBe(native.dataDetectorTypes);
  });

  test('says when the system has killed it', () => {
    const { onGone } = show();
    const event = IOS ? 'contentProcessDidTerminate' : 'renderProcessGone';
    fireEvent(screen.getByTestId('webview'), event, { nativeEvent: {} });
    expect(onGone).toHaveBeenCalledTimes(1);
  });
});
