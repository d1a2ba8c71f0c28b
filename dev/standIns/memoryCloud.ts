import type { CloudFile, CloudFolder } from '@/services/sync/cloudFolder';

export type CloudFiles = Map<string, CloudFile & { text: string }>;

let writes = 0;

/** One device's view of a cloud in memory. Give two of them the same files to play two devices. */
export class MemoryCloud implements CloudFolder {
  signedInAs: string | null = 'test@albarello.example';
  isFailing = false;
  delayMs = 0;
  /** As on iCloud, a write can succeed long before other devices see it. */
  holdsUploads = false;
  private readonly notUploaded: CloudFiles = new Map();

  constructor(readonly files: CloudFiles = new Map()) {}

  async account() {
    return this.signedInAs;
  }

  async signIn() {}

  async list() {
    return [...(await this.reach()).values()];
  }

  async read({ id }: CloudFile) {
    const file = (await this.reach()).get(id);
    if (!file) throw new Error(`${id} is gone.`);
    return file.text;
  }

  async write(name: string, text: string) {
    await this.reach();
    writes += 1;
    const file = { id: name, name, version: String(writes), bytes: text.length, text };
    this.notUploaded.set(name, file);
    if (!this.holdsUploads) this.upload();
    return file;
  }

  upload(): void {
    for (const [name, file] of this.notUploaded) this.files.set(name, file);
    this.notUploaded.clear();
  }

  protected async reach(): Promise<CloudFiles> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.isFailing || this.signedInAs === null) throw new Error('The cloud cannot be reached.');
    return new Map([...this.files, ...this.notUploaded]);
  }
}
