import type {ComponentType, Ref} from 'react';

export type VideoWebViewHandle = {postMessage(message: string): void};

export type VideoWebViewProps = {
  ref?: Ref<VideoWebViewHandle>;
  /** The server's player page. The view never leaves its origin. */
  url: string;
  /** Describes the picture to screen readers. */
  label: string;
  onMessage: (message: string) => void;
  /** Called when the page fails to load or its process ends. */
  onError: () => void;
};

/** Fills its parent with the player page, and carries text messages to and from it. */
export type VideoWebView = ComponentType<VideoWebViewProps>;
