function freshContainer() {
  return {
    isSignedIn: true,
    files: new Map<
      string,
      { text: string; mtimeMs: number; state: 'remote' | 'downloading' | 'local' }
    >(),
  };
}

export const iCloud = freshContainer();
beforeEach(() => void Object.assign(iCloud, freshContainer()));

let writes = 0;

function localFile(path: string) {
  const file = iCloud.files.get(path.slice(1));
  if (file?.state !== 'local') throw Object.assign(new Error(path), { code: 'ERR_FILE_NOT_FOUND' });
  return file;
}

export function finishDownloads(): void {
  for (const file of iCloud.files.values()) if (file.state === 'downloading') file.state = 'local';
}

export const CloudStorage = {
  isCloudAvailable: async () => iCloud.isSignedIn,
  readdir: async () =>
    Array.from(iCloud.files, ([name, { state }]) => (state === 'local' ? name : `.${name}.icloud`)),
  stat: async (path: string) => ({
    mtimeMs: localFile(path).mtimeMs,
    size: localFile(path).text.length,
  }),
  readFile: async (path: string) => localFile(path).text,

  async writeFile(path: string, text: string) {
    iCloud.files.set(path.slice(1), { text, mtimeMs: (writes += 1), state: 'local' });
  },

  /** Only starts the download. */
  async triggerSync(path: string) {
    const file = iCloud.files.get(path.slice(1));
    if (file?.state === 'remote') file.state = 'downloading';
  },
};
