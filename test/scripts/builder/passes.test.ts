import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { copyFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { strFromU8, unzipSync } from 'fflate';
import type { Pack } from '@/scripts/builder/dataset';
import { passSigner } from '@/scripts/builder/passSigner';
import { writeCatalogue } from '@/scripts/builder/write/writeCatalogue';
import { nodeDatabase } from '@/scripts/support/nodeDatabase';
import { openCatalogue } from '@/services/catalogue/catalogue';
import { addablePass } from '@/services/wallet';
import { aPack, datasetOf, sheetOf } from '@/test/support/catalogues';
import { emptyFolder } from '@/test/support/datasetFolder';
import { english } from '@/test/support/english';

const PRICED = { aic: '012745182', name: 'ALFA', priceCents: 500 };

function openssl(cwd: string, command: string) {
  return execFileSync('openssl', command.split(' '), { cwd, stdio: 'pipe', encoding: 'utf8' });
}

function makeCertificates() {
  const folder = emptyFolder();
  openssl(
    folder,
    'req -x509 -newkey rsa:2048 -nodes -keyout authority.pem -out wwdr.pem -subj /CN=Test',
  );
  openssl(
    folder,
    'req -newkey rsa:2048 -nodes -keyout key.pem -out request -subj /UID=pass.example/OU=TEAM/CN=Pass',
  );
  openssl(
    folder,
    'x509 -req -in request -CA wwdr.pem -CAkey authority.pem -set_serial 1 -out certificate.pem',
  );
  return folder;
}

const certificates = makeCertificates();

/** The files in what the app would hand to Wallet. */
async function passFilesOf(facts: Partial<Pack>) {
  const pack = aPack(facts);
  const sqlite = new Sqlite(':memory:');
  writeCatalogue(sqlite, datasetOf([aPack({ name: 'A', priceCents: 1 }), pack]), {
    signPass: passSigner(certificates),
  });
  const catalogue = await openCatalogue(nodeDatabase(sqlite));
  const wallet = { canAdd: async () => true, add: async () => true };
  const pass = await addablePass(catalogue, await sheetOf(catalogue, pack.aic), wallet, english.t);
  return pass?.signed ? unzipSync(pass.signed) : {};
}

test("a pass's signature verifies against the certificate's authority", async () => {
  const files = await passFilesOf(PRICED);
  for (const name of ['signature', 'manifest.json'])
    writeFileSync(path.join(certificates, name), files[name]);

  const signed = openssl(
    certificates,
    'smime -verify -binary -inform DER -in signature -content manifest.json -CAfile wwdr.pem -purpose any',
  );

  expect(signed).toBe(strFromU8(files['manifest.json']));
});

test("a pass's manifest has the digest of each of its files", async () => {
  const { signature, 'manifest.json': manifest, ...contents } = await passFilesOf(PRICED);

  const digests = Object.entries(contents).map(([name, bytes]) => [name, hash('sha1', bytes)]);

  expect(JSON.parse(strFromU8(manifest))).toEqual(Object.fromEntries(digests));
});

test("a pass shows its own pack, under the certificate's identity", async () => {
  expect(JSON.parse(strFromU8((await passFilesOf(PRICED))['pass.json']))).toMatchObject({
    passTypeIdentifier: 'pass.example',
    teamIdentifier: 'TEAM',
    generic: { primaryFields: [{ value: 'ALFA' }] },
    barcodes: [
      { format: 'PKBarcodeFormatCode39', message: '0D4YGY' },
      { format: 'PKBarcodeFormatCode128', message: '0D4YGY' },
    ],
  });
});

test.each<[Partial<Pack>, boolean]>([
  [{ prescriptionType: 'overTheCounter' }, true],
  [{ prescriptionType: 'prescription' }, false],
  [{ prescriptionType: 'nonPrescription', category: 'homeopathic' }, false],
])('an unpriced pack with %j has a pass: %s', async (facts, hasPass) => {
  expect('signature' in (await passFilesOf(facts))).toBe(hasPass);
});

test("a key that is not the certificate's is refused", () => {
  const folder = makeCertificates();
  copyFileSync(path.join(folder, 'authority.pem'), path.join(folder, 'key.pem'));

  expect(() => passSigner(folder)).toThrow('does not match key.pem');
});
