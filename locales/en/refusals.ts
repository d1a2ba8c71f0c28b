export const refusals = {
  nameEmpty: 'Type a name.',
  nameTooLong: 'A name takes {{MAX_NAME_LENGTH}} characters at most.',
  labelNameTaken: 'A label with this name already exists.',
  tooManyLabels: 'You can have {{MAX_LABELS}} labels at most. Delete one first.',
  noteTooLong: 'A note takes {{MAX_NOTE_LENGTH, number}} characters at most.',
  cabinetFull:
    'This cabinet is full: it holds {{MAX_CABINET_ITEMS}} items at most. Use another cabinet.',
  cabinetsLocked: 'Changing a cabinet needs the Cabinets add-on. Buy or restore it in the Store.',
};
