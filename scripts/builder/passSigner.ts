import { createPrivateKey, X509Certificate } from 'node:crypto';
import path from 'node:path';
import { PKPass } from 'passkit-generator';
import { InputError } from '@/scripts/support/command';
import { PROJECT_ROOT } from '@/scripts/support/paths';
import type { PassFacts } from '@/services/wallet';
import { readBytes } from './input/files';

export type PassSigner = (facts: PassFacts) => Buffer;

// Wallet draws the first format that it knows, and older versions of iOS lack Code 39.
const BARCODE_FORMATS = ['PKBarcodeFormatCode39', 'PKBarcodeFormatCode128'];

function readPem<Parsed>(file: string, parse: (pem: Buffer) => Parsed): Parsed {
  const pem = readBytes(file);
  try {
    return parse(pem);
  } catch (error) {
    throw new InputError(`${file}: not an unencrypted PEM file (${(error as Error).message})`);
  }
}

function readCredentials(folder: string) {
  const certificate = readPem(
    path.join(folder, 'certificate.pem'),
    (pem) => new X509Certificate(pem),
  );
  const authority = readPem(path.join(folder, 'wwdr.pem'), (pem) => new X509Certificate(pem));
  const key = readPem(path.join(folder, 'key.pem'), createPrivateKey);
  const passTypeIdentifier = /^UID=(.+)$/m.exec(certificate.subject)?.[1];
  const teamIdentifier = /^OU=(.+)$/m.exec(certificate.subject)?.[1];

  const faults = [
    !(passTypeIdentifier && teamIdentifier) && 'is not a Pass Type ID certificate',
    !certificate.checkPrivateKey(key) && 'does not match key.pem',
    !certificate.verify(authority.publicKey) && 'was not issued by wwdr.pem',
    new Date(certificate.validTo) < new Date() && 'has expired',
  ].filter(Boolean);
  if (faults.length > 0) throw new InputError(`${folder}: certificate.pem ${faults.join(', ')}`);

  return {
    identity: { passTypeIdentifier, teamIdentifier },
    certificates: {
      wwdr: authority.toString(),
      signerCert: certificate.toString(),
      signerKey: key.export({ type: 'pkcs1', format: 'pem' }),
    },
  };
}

/** Signs with the certificate.pem, key.pem and wwdr.pem in a folder. */
export function passSigner(folder: string): PassSigner {
  const { identity, certificates } = readCredentials(folder);
  const icon = readBytes(path.join(PROJECT_ROOT, 'assets/images/pass-icon.png'));

  return ({ aic, name, fields, barcode, printedCode }) => {
    const [pack, ...otherFields] = fields;
    const content = {
      ...identity,
      formatVersion: 1,
      serialNumber: aic,
      organizationName: 'Albarello',
      logoText: 'Albarello',
      description: name,
      backgroundColor: 'rgb(30, 114, 171)',
      foregroundColor: 'rgb(255, 255, 255)',
      labelColor: 'rgb(255, 255, 255)',
      barcodes: BARCODE_FORMATS.map((format) => ({
        format,
        message: barcode,
        messageEncoding: 'iso-8859-1',
        altText: printedCode,
      })),
      generic: {
        primaryFields: [{ key: 'name', value: name }],
        secondaryFields: [pack],
        auxiliaryFields: otherFields,
        // The front cuts long values short.
        backFields: fields.map((field) => ({ ...field, key: `${field.key}InFull` })),
      },
    };
    const files = { 'pass.json': Buffer.from(JSON.stringify(content)), 'icon.png': icon };
    return new PKPass(files, certificates).getAsBuffer();
  };
}
