export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  subscribe(listener: (value: Value) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  protected emit(value: Value) {
    [...this.listeners].forEach((listener) => listener(value));
  }
}
