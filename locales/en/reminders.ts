export const reminders = {
  title: 'Expiry reminder',
  today: 'Expires today: {{names}}',
  soon: 'Expires in {{days}} days: {{names}}',
  andMore_one: '{{names}} and {{count, number}} more',
  andMore_other: '{{names}} and {{count, number}} more',
  failed: 'The expiry reminders could not be updated',
  notifications: 'Notifications',
  allowed: 'Allowed',
  notAllowed: 'Not allowed',
  offTitle: 'Notifications are off',
  offHint: 'You will get no expiry reminders until you allow them.',
};
