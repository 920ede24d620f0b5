export interface LiveUpdateListener {
  onConnect(): void;
  onRecordsChanged(revision: number): void;
}

export interface LiveUpdates {
  /** Connects, and reconnects after a failure. Returns a function that disconnects. */
  connect(token: string, listener: LiveUpdateListener): () => void;
}
