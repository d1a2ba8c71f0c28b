import type { GoogleSignin } from '@react-native-google-signin/google-signin';

export type GoogleAccount = typeof GoogleSignin;

const ORIGIN = 'https://www.googleapis.com';
const TIMEOUT_MS = 120_000;
const BACK_OFF_MS = [1000, 2000, 4000];

interface DriveRequest {
  path: string;
  query: Record<string, string>;
  upload?: { method: 'POST' | 'PATCH'; contentType: string; body: string };
}

async function send({ path, query, upload }: DriveRequest, accessToken: string) {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`${ORIGIN}${path}?${new URLSearchParams(query)}`, {
      method: upload?.method,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        ...(upload && { 'Content-Type': upload.contentType }),
      },
      body: upload?.body,
      signal: abort.signal,
    });
    return { ok: response.ok, status: response.status, text: await response.text() };
  } finally {
    clearTimeout(timer);
  }
}

/** Android caches a token past its expiry, so a 401 earns one retry with a new one. */
async function sendWithToken(google: GoogleAccount, request: DriveRequest) {
  const { accessToken } = await google.getTokens();
  const response = await send(request, accessToken);
  if (response.status !== 401) return response;

  await google.clearCachedAccessToken(accessToken);
  return send(request, (await google.getTokens()).accessToken);
}

/** Resolves to the response's text. Drive reports a rate limit as 403 or 429. */
export async function driveRequest(google: GoogleAccount, request: DriveRequest): Promise<string> {
  let response = await sendWithToken(google, request);
  for (const delay of BACK_OFF_MS) {
    if (response.status !== 403 && response.status !== 429) break;
    await new Promise((resolve) => setTimeout(resolve, delay));
    response = await sendWithToken(google, request);
  }
  if (!response.ok) throw new Error(`Google Drive answered ${response.status}.`);
  return response.text;
}
