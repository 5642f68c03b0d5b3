import {render} from '@testing-library/react-native';
import {createRef, type Ref} from 'react';
import type {WebViewProps} from 'react-native-webview';
import {VideoWebView} from '../../src/native/VideoWebView';
import type {VideoWebViewHandle} from '../../src/services/videoWebView';

const mockWebView = jest.fn();
const mockPostMessage = jest.fn();
jest.mock('react-native-webview', () => ({
  WebView(props: WebViewProps & {ref: Ref<unknown>}) {
    require('react').useImperativeHandle(props.ref, () => ({
      postMessage: mockPostMessage,
    }));
    mockWebView(props);
    return null;
  },
}));

function renderWebView() {
  const props = {
    ref: createRef<VideoWebViewHandle>(),
    onMessage: jest.fn(),
    onError: jest.fn(),
  };
  render(
    <VideoWebView
      url="https://access.example.com:443/playbacks/token/player"
      label="Picture"
      {...props}
    />,
  );
  return {...props, libraryProps: mockWebView.mock.lastCall[0]};
}

it.each([
  ['https://access.example.com/playbacks/token/player', true],
  ['https://access.example.com:443/other', true],
  ['https://access.example.com:8443/', false],
  ['http://access.example.com/', false],
  ['https://access.example.com.example.org/', false],
  ['https://access.example.com:443@example.org/', false],
  ['tel:123', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  const {libraryProps} = renderWebView();

  const isAllowed = libraryProps.onShouldStartLoadWithRequest({url});

  expect(isAllowed).toBe(expected);
});

it('hands no URL to the system browser', () => {
  const {libraryProps} = renderWebView();

  expect(libraryProps.originWhitelist).toEqual(['*']);
});

it('lets the video start inline without a tap', () => {
  const {libraryProps} = renderWebView();

  expect(libraryProps).toMatchObject({
    allowsInlineMediaPlayback: true,
    mediaPlaybackRequiresUserAction: false,
  });
});

it("passes on the page's messages", () => {
  const {libraryProps, onMessage} = renderWebView();

  libraryProps.onMessage({nativeEvent: {data: 'report'}});

  expect(onMessage).toHaveBeenCalledWith('report');
});

it('posts messages to the page', () => {
  const {ref} = renderWebView();

  ref.current?.postMessage('command');

  expect(mockPostMessage).toHaveBeenCalledWith('command');
});

it.each([
  'onError',
  'onHttpError',
  'onContentProcessDidTerminate',
  'onRenderProcessGone',
])('reports %s as an error', handlerName => {
  const {libraryProps, onError} = renderWebView();

  libraryProps[handlerName]();

  expect(onError).toHaveBeenCalledTimes(1);
});
