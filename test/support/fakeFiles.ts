import type { Files, PickedFile } from '@/services/files';

export function aFile(text: string, bytes = text.length): PickedFile {
  return { bytes, readText: async () => text };
}

export class FakeFiles implements Files {
  sharedText = '';
  toPick: PickedFile | null = null;

  async shareJson(_name: string, text: string) {
    this.sharedText = text;
  }

  async pick() {
    return this.toPick;
  }
}
