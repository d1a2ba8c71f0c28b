export const scanner = {
  title: 'Scan a pack',
  hint: 'Aim at the barcode or the square code',
  torch: 'Torch',
  code: 'Type the code',
  codePlaceholder: 'A and nine digits',
  lookUp: 'Look up',
  several: 'More than one pack has this code. Choose yours.',
  again: 'Scan again',
  deniedTitle: 'Camera access is off',
  deniedHint:
    'Albarello uses the camera only to read the code on a pack, and keeps no picture. You can also type the code.',
  allow: 'Allow the camera',
  failedTitle: 'The camera did not start',
  failedHint: 'You can type the code that is printed under the bars.',
  notAPackCode: {
    title: 'That is not the pack’s code',
    text: 'Aim at the bars above the “A” and nine digits, or at the square code.',
  },
  wrongCheckDigit: {
    title: 'Code not in database',
    text: 'Its check digit is wrong, so it was probably misread or mistyped.',
  },
  notInCatalogue: {
    title: 'Code not in database',
    text: 'Try another code on the pack, or type the one that starts with “A”.',
  },
  locked: {
    title: 'This is a parapharmacy product',
    text: 'Unlock the Parapharmacy add-on in the Store to open its sheet.',
  },
  lot: 'Lot {{lot}}',
  noExpiry: 'This box’s code gives no expiry',
  boxExpires: 'This box expires on {{date}}',
  boxExpired: 'This box expired on {{date}}',
};
