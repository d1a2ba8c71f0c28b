export const common = {
  appName: 'Albarello',
  yes: 'Sì',
  no: 'No',
  notKnown: 'Non noto',
  back: 'Indietro',
  retry: 'Riprova',
  loading: 'Caricamento',
  clearText: 'Cancella il testo',
  sampleData: 'Dati di esempio, non per uso clinico',
};
