import { Emitter } from './emitter';
import type { Lifecycle } from '../../src/services/lifecycle';

export class FakeLifecycle extends Emitter<boolean> implements Lifecycle {
  setForeground(isForeground: boolean) {
    this.emit(isForeground);
  }
}
