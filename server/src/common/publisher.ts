/** Sends socket messages to the consoles that may view them. An area names the message types that it sends. */
export type Publisher<Message> = {
  /** Call only after the change has committed. */
  publish: (messages: Message[]) => void;
};
