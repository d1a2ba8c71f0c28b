export const sync = {
  title: 'Sync',
  switch: 'Sync with {{cloud}}',
  explanation:
    'When it is on, your favourites, labels, notes, history, smart folders and cabinets are copied to your own {{cloud}}, for your other devices.',
  off: 'Sync off — data stays on this device',
  running: 'Syncing…',
  waiting_one: '{{count, number}} change waiting',
  waiting_other: '{{count, number}} changes waiting',
  never: 'Not synced yet',
  last: 'Last synced {{value, datetime(day: numeric; month: short; hour: numeric; minute: numeric)}}',
  now: 'Sync now',
  useAccount: 'Sync with this account',
  problem: {
    signedOut: 'This phone is not signed in to {{cloud}}, or has not let Albarello use it.',
    accountChanged:
      'The phone’s account has changed. Nothing is uploaded to the new one until you agree.',
    failed: 'Sync failed. Your changes are kept, and will be sent later.',
    unavailable: 'Another device’s changes have not been downloaded yet.',
    damaged: 'A device’s file in the cloud is damaged, so some of it was skipped.',
    notOurs: 'A file in the cloud could not be read, and was skipped.',
    newerFormat: 'The cloud holds changes from a newer Albarello. Update this app to get them.',
    tooLarge: 'A device’s data is over the {{max}} MB that can be synced.',
  },
};
