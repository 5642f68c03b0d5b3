import {useEffect, useImperativeHandle, useRef} from 'react';
import type {VideoWebViewProps} from '../../src/services/videoWebView';

const FRAME_STYLE = {width: '100%', height: '100%', border: 0};

/** A frame reports no load failure, so the player's own timeout covers that case. */
export function VideoWebView({ref, url, label, onMessage}: VideoWebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: message =>
      frameRef.current?.contentWindow?.postMessage(
        message,
        new URL(url).origin,
      ),
  }));
  useEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      src={url}
      title={label}
      allow="autoplay"
      style={FRAME_STYLE}
    />
  );
}
