export function phoneLink(phone: string): string {
  return `tel:${phone.replace(/[^\d+]/g, '')}`;
}

export function emailLink(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}

/** An address from the catalogue is opened only when it is https. */
export function webLink(address: string | null): string | null {
  return address !== null && /^https:\/\//i.test(address) ? address : null;
}
