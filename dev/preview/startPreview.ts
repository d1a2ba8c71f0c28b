import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { chromium, type BrowserContextOptions, type Page } from 'playwright-core';
import sirv from 'sirv';
import { sync as which } from 'which';
import { buildCatalogue } from '@/scripts/builder/buildCatalogue';
import { InputError } from '@/scripts/support/command';
import { runExpo } from '@/scripts/support/expo';
import { PROJECT_ROOT, SAMPLE_DATASET } from '@/scripts/support/paths';
import { scratchFolder } from '@/scripts/support/scratchFolder';

export interface Preview {
  /** A phone-sized page with storage of its own. */
  newPhone(options?: BrowserContextOptions): Promise<Page>;
  close(): Promise<void>;
}

function launchChromium() {
  const executablePath = process.env.CHROMIUM ?? which('chromium', { nothrow: true });
  if (!executablePath) throw new InputError('Put chromium on the PATH, or its path in CHROMIUM.');
  return chromium.launch({
    executablePath,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
  });
}

/** Exports the dev entry for the browser, and serves it on loopback with the sample catalogue or another. */
export async function startPreview(catalogueFile?: string): Promise<Preview> {
  const site = scratchFolder();
  runExpo(['export', '--platform', 'web', '--output-dir', site], path.join(PROJECT_ROOT, 'dev'));
  const catalogue = catalogueFile ?? path.join(site, 'sample.db');
  if (!catalogueFile) await buildCatalogue({ from: SAMPLE_DATASET, out: catalogue });

  const browser = await launchChromium();
  const serveSite = sirv(site, { single: true, dev: true });
  const server = createServer((request, response) => {
    if (request.url?.endsWith('.db')) createReadStream(catalogue).pipe(response);
    else serveSite(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseURL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    async newPhone(options) {
      const context = await browser.newContext({
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/Rome',
        ...options,
      });
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => route.abort(),
      );
      return context.newPage();
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
