import { z } from 'zod';
import type { CloudFile, CloudFolder } from '@/services/sync/cloudFolder';
import { driveRequest, type GoogleAccount } from './driveRequest';

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const FILE_FIELDS = 'id,name,md5Checksum,size';
const JSON_TYPE = 'application/json; charset=UTF-8';
// JSON holds no raw line break, so no content can imitate a boundary line.
const BOUNDARY = 'albarello-part';

const fileSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    md5Checksum: z.string().default(''),
    size: z.string().default('0'),
  })
  .transform(({ id, name, md5Checksum, size }): CloudFile => ({
    id,
    name,
    version: md5Checksum,
    bytes: Number(size),
  }));
const pageSchema = z.object({ files: z.array(fileSchema), nextPageToken: z.string().optional() });

function multipart(parts: string[]): string {
  const sections = parts.map(
    (part) => `--${BOUNDARY}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${part}\r\n`,
  );
  return `${sections.join('')}--${BOUNDARY}--`;
}

/**
 * Drive's hidden app data folder, over REST. react-native-cloud-storage finds files by name,
 * so it would never read the second of two that a retried upload can leave.
 */
export function driveFolder(google: GoogleAccount): CloudFolder {
  google.configure({ scopes: [SCOPE] });

  async function listFrom(pageToken?: string): Promise<CloudFile[]> {
    const query = {
      spaces: 'appDataFolder',
      fields: `nextPageToken,files(${FILE_FIELDS})`,
      ...(pageToken && { pageToken }),
    };
    const text = await driveRequest(google, { path: '/drive/v3/files', query });
    const { files, nextPageToken } = pageSchema.parse(JSON.parse(text));
    return nextPageToken ? [...files, ...(await listFrom(nextPageToken))] : files;
  }

  return {
    async account() {
      const { data } = await google.signInSilently();
      return data?.scopes.includes(SCOPE) ? data.user.email : null;
    },

    async signIn() {
      await google.hasPlayServices();
      await google.signIn();
    },

    list: () => listFrom(),

    read: ({ id }) =>
      driveRequest(google, {
        path: `/drive/v3/files/${encodeURIComponent(id)}`,
        query: { alt: 'media' },
      }),

    async write(name, text, replacing) {
      const metadata = replacing ? {} : { name, parents: ['appDataFolder'] };
      const answer = await driveRequest(google, {
        path: `/upload/drive/v3/files${replacing ? `/${encodeURIComponent(replacing.id)}` : ''}`,
        query: { uploadType: 'multipart', fields: FILE_FIELDS },
        upload: {
          method: replacing ? 'PATCH' : 'POST',
          contentType: `multipart/related; boundary=${BOUNDARY}`,
          body: multipart([JSON.stringify(metadata), text]),
        },
      });
      return fileSchema.parse(JSON.parse(answer));
    },
  };
}
