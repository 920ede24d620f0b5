import { Emitter } from './emitter';
import type { Network } from '../../src/services/network';

export class FakeNetwork extends Emitter<boolean> implements Network {
  private hasConnection = true;

  async isConnected() {
    return this.hasConnection;
  }

  setConnected(isConnected: boolean) {
    this.hasConnection = isConnected;
    this.emit(isConnected);
  }
}
