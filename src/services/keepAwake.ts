export interface KeepAwake {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}
