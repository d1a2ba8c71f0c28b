export const refusals = {
  nameEmpty: 'Type a name.',
  nameTooLong: 'A name takes {{MAX_NAME_LENGTH}} characters at most.',
  labelNameTaken: 'A label with this name already exists.',
  tooManyLabels: 'You can have {{MAX_LABELS}} labels at most. Delete one first.',
  noteTooLong: 'A note takes {{MAX_NOTE_LENGTH, number}} characters at most.',
};
