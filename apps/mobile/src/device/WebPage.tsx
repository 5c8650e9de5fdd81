import { type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { WebPageProps } from './parts';
import { SoftKeyboardOpener } from './SoftKeyboardOpener';

/** Gives the page an origin for its blob workers. The name is reserved, and never resolves. */
const BASE_URL = 'https://foxleaf.invalid/';

/** Android accepts only an array, and iOS warns whenever the array's identity changes. */
const NO_DATA_DETECTORS: ['none'] = ['none'];

/** iOS asks even about the HTML that it was given. Android asks only about leaving it. */
const isOwnHtml = ({ url, navigationType }: WebViewNavigation): boolean =>
  Platform.OS === 'ios' && url === BASE_URL && navigationType === 'other';

export function WebPage({ ref, html, title, onFrame, onGone }: WebPageProps): ReactElement {
  const view = useRef<WebView>(null);
  const source = useMemo(() => ({ html, baseUrl: BASE_URL }), [html]);
  const [isOpeningKeyboard, setIsOpeningKeyboard] = useState(false);

  useImperativeHandle(ref, () => ({
    post: (frame) => view.current?.postMessage(frame),
    focus(options) {
      if (options?.openSoftKeyboard && Platform.OS === 'android') setIsOpeningKeyboard(true);
      else view.current?.requestFocus();
    },
    blur: () => view.current?.injectJavaScript('document.activeElement?.blur(); true;'),
  }));

  return (
    <>
      <WebView
        ref={view}
        source={source}
        accessibilityLabel={title}
        style={styles.page}
        onMessage={({ nativeEvent }) => onFrame(nativeEvent.data)}
        onRenderProcessGone={() => onGone()}
        onContentProcessDidTerminate={() => onGone()}
        // An address outside this list would go straight to the system's browser.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={isOwnHtml}
        setSupportMultipleWindows={false}
        allowsLinkPreview={false}
        fraudulentWebsiteWarningEnabled={false}
        dataDetectorTypes={NO_DATA_DETECTORS}
        keyboardDisplayRequiresUserAction={false}
        hideKeyboardAccessoryView
        // The panes inside scroll. The page as a whole stays put, also when the keyboard opens.
        scrollEnabled={false}
        automaticallyAdjustContentInsets={false}
        setBuiltInZoomControls={false}
      />
      {isOpeningKeyboard && (
        <SoftKeyboardOpener
          onOpen={() => view.current?.requestFocus()}
          onBlur={() => setIsOpeningKeyboard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
