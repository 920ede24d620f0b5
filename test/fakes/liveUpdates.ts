import type { LiveUpdateListener, LiveUpdates } from '../../src/services/liveUpdates';

export class FakeLiveUpdates implements LiveUpdates {
  /** Null while no socket is open. */
  listener: LiveUpdateListener | null = null;

  connect(_token: string, listener: LiveUpdateListener) {
    this.listener = listener;
    return () => {
      this.listener = null;
    };
  }
}
