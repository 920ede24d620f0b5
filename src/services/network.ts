export interface Network {
  isConnected(): Promise<boolean>;
  /** Reports later changes, not the current state. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
