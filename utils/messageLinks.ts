const MAX_SMS_LENGTH = 300;
const MAX_MAILTO_LENGTH = 2000;
const HALF_AN_EMOJI = /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

/** A field's length limit can cut an emoji in two, and `encodeURIComponent` throws on the half. */
function encode(text: string): string {
  return encodeURIComponent(text.replace(HALF_AN_EMOJI, '\ufffd'));
}

/** The whole text if it fits, or else as many whole words as fit with the notice after them. */
function shortened(
  text: string,
  notice: string,
  room: number,
  lengthOf: (text: string) => number,
): string {
  if (text.length <= room && lengthOf(text) <= room) return text;
  const ending = `… ${notice}`;
  let kept = '';
  let used = lengthOf(ending);
  for (const word of text.slice(0, room).match(/\s*\S+/g) ?? []) {
    used += lengthOf(word);
    if (used > room) break;
    kept += word;
  }
  return kept + ending;
}

export function mailLink(subject: string, text: string, shortenedNotice: string): string {
  const start = `mailto:?subject=${encode(subject)}&body=`;
  const encodeBody = (body: string) => encode(body.replaceAll('\n', '\r\n'));
  const room = MAX_MAILTO_LENGTH - start.length;
  return (
    start + encodeBody(shortened(text, shortenedNotice, room, (part) => encodeBody(part).length))
  );
}

export function smsLink(platform: string, text: string, shortenedNotice: string): string {
  const body = shortened(text, shortenedNotice, MAX_SMS_LENGTH, ({ length }) => length);
  return `sms:${platform === 'ios' ? '&' : '?'}body=${encode(body)}`;
}
