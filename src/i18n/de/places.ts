export const places = {
  places: {
    listFailed:
      'Die Liste der Orte ließ sich nicht laden. Versuch es noch einmal oder gib Koordinaten ein.',
  },
};
