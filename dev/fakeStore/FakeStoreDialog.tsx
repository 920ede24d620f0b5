export function FakeStoreDialog(): null {
  return null;
}
