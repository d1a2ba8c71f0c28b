import { createHash } from 'node:crypto';

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const PAGE_SIZE = 2;

interface DriveFile {
  id: string;
  name: string;
  text: string;
}

function freshDrive() {
  return {
    files: [] as DriveFile[],
    /** Statuses to answer with before behaving. */
    refusals: [] as number[],
    validToken: 'token-1',
    cachedToken: 'token-1' as string | null,
    hasConsent: true,
  };
}

export const drive = freshDrive();

export const GoogleSignin = {
  configure: jest.fn(),
  hasPlayServices: async () => true,
  signIn: async () => (drive.hasConsent = true),
  signInSilently: async () => ({
    data: drive.hasConsent ? { scopes: [SCOPE], user: { email: 'user@mail.example' } } : null,
  }),
  getTokens: async () => ({ accessToken: (drive.cachedToken ??= drive.validToken) }),
  clearCachedAccessToken: async () => (drive.cachedToken = null),
};

function resource({ id, name, text }: DriveFile) {
  return {
    id,
    name,
    size: String(text.length),
    md5Checksum: createHash('md5').update(text).digest('hex'),
  };
}

function listPage(query: URLSearchParams) {
  const visible = query.get('spaces') === 'appDataFolder' ? drive.files : [];
  const end = Number(query.get('pageToken')) + PAGE_SIZE;
  return {
    files: visible.slice(end - PAGE_SIZE, end).map(resource),
    nextPageToken: end < visible.length ? String(end) : undefined,
  };
}

function upload(file: DriveFile | undefined, contentType: string, body: string) {
  const [, metadata, text] = `\r\n${body}`
    .split(`\r\n--${contentType.split('boundary=')[1]}`)
    .map((part) => part.split('\r\n\r\n')[1]);
  if (file) return resource(Object.assign(file, { text }));

  const { name, parents } = JSON.parse(metadata);
  const created = { id: `id${drive.files.length}`, name, text };
  if (parents.includes('appDataFolder')) drive.files.push(created);
  return resource(created);
}

function answer(
  url: string,
  {
    method = 'GET',
    headers,
    body,
  }: { method?: string; headers: Record<string, string>; body: string },
): [number, unknown] {
  const [address, search] = url.split('?');
  const file = drive.files.find(({ id }) => address.endsWith(`/files/${id}`));
  const route = `${method} ${address.replace('https://www.googleapis.com', '').replace(`/${file?.id}`, '/:id')}`;
  const refusal =
    headers.Authorization === `Bearer ${drive.validToken}` ? drive.refusals.shift() : 401;

  if (refusal) return [refusal, {}];
  if (route === 'GET /drive/v3/files') return [200, listPage(new URLSearchParams(search))];
  if (route === 'GET /drive/v3/files/:id' && search === 'alt=media') return [200, file?.text];
  if (route === 'POST /upload/drive/v3/files' || route === 'PATCH /upload/drive/v3/files/:id') {
    return [200, upload(file, headers['Content-Type'], body)];
  }
  return [404, {}];
}

// Replaces `fetch`, so no request leaves the test.
beforeEach(() => {
  Object.assign(drive, freshDrive());
  globalThis.fetch = jest.fn().mockImplementation(async (url, init) => {
    const [status, content] = answer(url, init);
    return {
      status,
      ok: status === 200,
      text: async () => (typeof content === 'string' ? content : JSON.stringify(content)),
    };
  });
});
