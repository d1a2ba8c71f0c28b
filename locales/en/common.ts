export const common = {
  appName: 'Albarello',
  yes: 'Yes',
  no: 'No',
  notKnown: 'Not known',
  back: 'Back',
  retry: 'Try again',
  loading: 'Loading',
  clearText: 'Clear the text',
  sampleData: 'Sample data, not for clinical use',
};
