import {useImperativeHandle} from 'react';
import {View} from 'react-native';
import type {VideoWebViewProps} from '../../src/services/videoWebView';

/** A test plays the page by firing `message` and `error` on the element with the view's label. */
export function createFakeVideoWebView() {
  const postedMessages: string[] = [];

  function FakeVideoWebView({ref, url, label}: VideoWebViewProps) {
    useImperativeHandle(ref, () => ({
      postMessage: message => postedMessages.push(message),
    }));
    return <View aria-label={label} aria-valuetext={url} />;
  }

  return Object.assign(FakeVideoWebView, {postedMessages});
}
