export interface Lifecycle {
  /** Reports moves between foreground and background. Returns a function that unsubscribes. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
