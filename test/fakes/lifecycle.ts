import type { Lifecycle } from '../../src/services/lifecycle';
import { Emitter } from './emitter';

export class FakeLifecycle extends Emitter<boolean> implements Lifecycle {
  setForeground(isForeground: boolean) {
    this.emit(isForeground);
  }
}
