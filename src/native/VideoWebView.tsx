import {useImperativeHandle, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {VideoWebViewProps} from '../services/videoWebView';
import {colors} from '../theme';

// The library opens a URL outside this list in the system browser. Listing
// every URL leaves the decision to onShouldStartLoadWithRequest, which blocks it.
const ORIGIN_WHITELIST = ['*'];
const DEFAULT_PORT_BY_SCHEME: Record<string, string> = {
  http: '80',
  https: '443',
};

export function VideoWebView({
  ref,
  url,
  label,
  onMessage,
  onError,
}: VideoWebViewProps) {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    postMessage: message => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{uri: url}}
      accessibilityLabel={label}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={request =>
        getOrigin(request.url) === getOrigin(url)
      }
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      allowsPictureInPictureMediaPlayback={false}
      allowsLinkPreview={false}
      bounces={false}
      style={styles.webView}
    />
  );
}

/** A web view drops a default port from the URLs that it reports, and React Native's URL class does not. */
function getOrigin(url: string): string | undefined {
  const match = /^(https?):\/\/([^/?#]+?)(?::(\d+))?(?:[/?#]|$)/.exec(url);
  if (!match) {
    return undefined;
  }
  const [, scheme = '', host, port = DEFAULT_PORT_BY_SCHEME[scheme]] = match;
  return `${scheme}://${host}:${port}`;
}

const styles = StyleSheet.create({
  webView: {backgroundColor: colors.backdrop},
});
