export const places = {
  places: {
    listFailed:
      'The list of cities could not be loaded. Try again, or enter coordinates.',
  },
};
