import { mailLink, smsLink } from '@/utils/messageLinks';

function bodyOf(link: string) {
  return new URL(link).searchParams.get('body');
}

test('a long text message is cut at a word, with a notice', () => {
  expect(bodyOf(smsLink('android', 'compressa '.repeat(100), '[cut]'))).toMatch(
    /^(compressa ){28}compressa… \[cut\]$/,
  );
});

test('a mail link stays within 2,000 characters however its text encodes', () => {
  expect(mailLink('Subject', 'è 💊\n'.repeat(300), '[cut]').length).toBeLessThanOrEqual(2000);
});

test('half an emoji does not break a link', () => {
  expect(bodyOf(smsLink('android', '💊 💊'.slice(0, -1), '[cut]'))).toBe('💊 \ufffd');
});
