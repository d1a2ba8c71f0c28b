type Part = string | { uri: string };

/** By URI. A folder's content is null. */
export const disk = new Map<string, string | Uint8Array | null>();
beforeEach(() => disk.clear());

export const Paths = { cache: { uri: 'file:///cache' } };

class Entry {
  uri: string;

  constructor(...parts: Part[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get exists() {
    return disk.has(this.uri);
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    disk.set(this.uri, null);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of disk.keys()) if (uri.startsWith(this.uri)) disk.delete(uri);
  }
}

export class Directory extends Entry {}

export class File extends Entry {
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  write(content: string | Uint8Array) {
    disk.set(this.uri, content);
  }

  async move(destination: File) {
    if (destination.exists || !destination.parentDirectory.exists)
      throw new Error(`Cannot move to ${destination.uri}`);
    disk.set(destination.uri, disk.get(this.uri) ?? null);
    this.delete();
  }
}
