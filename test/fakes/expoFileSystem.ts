/** The part of expo-file-system that the app uses. It throws where the native module does. */

/** Content by URI. A directory's content is null. */
export const entries = new Map<string, string | null>();

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments
      .map((segment) => (segment instanceof Entry ? segment.uri : segment))
      .join('/');
  }

  get exists() {
    return entries.has(this.uri);
  }

  delete() {
    if (!entries.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    [...entries.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .forEach((uri) => entries.delete(uri));
  }
}

export class Directory extends Entry {
  create({ idempotent = false }) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    entries.set(this.uri, null);
  }
}

export class File extends Entry {
  write(content: string, { encoding }: { encoding?: 'base64' } = {}) {
    const directoryUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (!entries.has(directoryUri)) throw new Error(`${directoryUri} does not exist`);
    entries.set(this.uri, Buffer.from(content, encoding).toString());
  }

  async move(destination: File) {
    const content = entries.get(this.uri);
    this.delete();
    destination.write(content!);
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};
