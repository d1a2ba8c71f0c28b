export const about = {
  title: 'About',
  version: 'Version {{app}} · data {{data}}',
  adviceTitle: 'Albarello does not replace a doctor or pharmacist',
  adviceText:
    'Its data can be incomplete or out of date. Ask them before you start, stop or change a medicine.',
  sources: 'Sources',
  licence: 'Licence: {{licence}}. Reformatted for this app.',
  noLicence: 'Licence not established',
  privacy: 'Your data',
  staysTitle: 'What stays on the phone',
  staysText:
    'Favourites, labels, notes, history, smart folders and cabinets. We have no account, server or tracking, and receive none of it.',
  leavesTitle: 'What can leave it',
  leavesText:
    'What you share or export, your phone’s own backup and, if you turn sync on, a copy in your iCloud or Google Drive.',
};
