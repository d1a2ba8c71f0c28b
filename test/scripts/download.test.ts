import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { readDataset } from '@/scripts/builder/readDataset';
import { downloadAifa } from '@/scripts/download/downloadAifa';
import { CODE, csv, emptyFolder, registerRow } from '@/test/support/datasetFolder';

const server = createServer((request, response) => {
  if (request.url === '/confezioni_fornitura.csv') response.end(csv(registerRow()));
  else if (request.url === '/page.csv') response.setHeader('content-type', 'text/html').end('<p>');
  else response.writeHead(404).end();
});

function download(folder: string, ...names: string[]) {
  const { port } = server.address() as AddressInfo;
  const urls = names.map((name) => `http://127.0.0.1:${port}/${name}`);
  return downloadAifa(urls, folder, new Date('2027-01-07T10:00:00'));
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.close().closeAllConnections();
});

test('a downloaded folder is a dataset that the builder reads', async () => {
  const folder = emptyFolder();

  await download(folder, 'confezioni_fornitura.csv');

  expect([...readDataset(folder).packs.keys()]).toEqual([CODE]);
});

test('the dataset is dated the day of the download', async () => {
  const folder = emptyFolder();

  await download(folder, 'confezioni_fornitura.csv');

  expect(readDataset(folder).meta.dataDate).toBe('2027-01-07');
});

test('one failed file leaves the folder as it was', async () => {
  const folder = emptyFolder();

  await expect(download(folder, 'confezioni_fornitura.csv', 'atc.csv')).rejects.toThrow('404');

  expect(readdirSync(folder)).toEqual([]);
});

test('a web page in place of a file is refused', async () => {
  await expect(download(emptyFolder(), 'page.csv')).rejects.toThrow('web page');
});
