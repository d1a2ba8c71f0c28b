export const format = {
  price: '{{value, currency(EUR)}}',
  number: '{{value, number}}',
  date: '{{value, datetime(day: numeric; month: short; year: numeric)}}',
};
