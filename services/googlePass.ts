import { z } from 'zod';
import { PALETTES } from '@/constants/theme';
import type { PassFacts } from './wallet';

const issuerSchema = z.object({
  issuerId: z.coerce.string().regex(/^\d+$/),
  issuerEmail: z.email(),
});
export type GoogleIssuer = z.infer<typeof issuerSchema>;

/** From the `extra` of the app's configuration. Undefined until the owner fills it in. */
export function googleIssuerIn(
  extra: { googleWallet?: unknown } | undefined,
): GoogleIssuer | undefined {
  return issuerSchema.safeParse(extra?.googleWallet).data;
}

function inItalian(value: string) {
  return { defaultValue: { language: 'it', value } };
}

/** Unsigned: Google knows the app by its signing key. */
export function googlePassJson(
  pass: PassFacts,
  { issuerId, issuerEmail }: GoogleIssuer,
  now: number,
): string {
  const [pack] = pass.fields;
  const object = {
    id: `${issuerId}.medicine-${pass.aic}`,
    classId: `${issuerId}.medicine`,
    state: 'ACTIVE',
    hexBackgroundColor: PALETTES.light.blue,
    cardTitle: inItalian('Albarello'),
    header: inItalian(pass.name),
    subheader: inItalian(pack.value),
    textModulesData: pass.fields.map(({ key, label, value }) => ({
      id: key,
      header: label,
      body: value,
    })),
    barcode: { type: 'CODE_39', value: pass.barcode, alternateText: pass.printedCode },
  };
  return JSON.stringify({
    iss: issuerEmail,
    aud: 'google',
    typ: 'savetowallet',
    iat: Math.floor(now / 1000),
    origins: [],
    payload: { genericObjects: [object] },
  });
}
