export const refusals = {
  nameEmpty: 'Scrivi un nome.',
  nameTooLong: 'Un nome può avere al massimo {{MAX_NAME_LENGTH}} caratteri.',
  labelNameTaken: 'Esiste già un’etichetta con questo nome.',
  tooManyLabels: 'Puoi avere al massimo {{MAX_LABELS}} etichette. Eliminane una.',
  noteTooLong: 'Un appunto può avere al massimo {{MAX_NOTE_LENGTH, number}} caratteri.',
  cabinetFull:
    'Questo armadietto è pieno: contiene al massimo {{MAX_CABINET_ITEMS}} prodotti. Usane un altro.',
  cabinetsLocked:
    'Per modificare un armadietto serve l’estensione Armadietti. Acquistala o ripristinala nel Negozio.',
};
