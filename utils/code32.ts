import { CODE_LENGTH, padCode } from './authorisationCode';

// The bars on an Italian pack hold the authorisation code in base 32, without vowels but U.
const ALPHABET = '0123456789BCDFGHJKLMNPQRSTUVWXYZ';
const LENGTH = 6;

export function toCode32(aic: string): string {
  const digits = [...Number(aic).toString(32).padStart(LENGTH, '0')];
  return digits.map((digit) => ALPHABET[parseInt(digit, 32)]).join('');
}

export function fromCode32(text: string): string | null {
  const values = [...text.toUpperCase()].map((character) => ALPHABET.indexOf(character));
  if (values.length !== LENGTH || values.includes(-1)) return null;
  const digits = String(values.reduce((total, value) => total * 32 + value));
  return digits.length > CODE_LENGTH ? null : padCode(digits);
}
