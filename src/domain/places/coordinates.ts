const DEGREES = /^([+\-−]?)(\d{1,3}(?:[.,]\d+)?)\s*°?\s*([a-z]?)$/i;

/** O is the German "Ost". */
const AXES = {
  lat: {limit: 90, positive: 'N', negative: 'S'},
  lng: {limit: 180, positive: 'EO', negative: 'W'},
};

/** Reads "52.52", "52,52", "-0.13" or "0.13° W". Null if it is no such angle. */
export function readCoordinate(
  text: string,
  axis: keyof typeof AXES,
): number | null {
  const [, sign, digits, letter = ''] = DEGREES.exec(text.trim()) ?? [];
  const {limit, positive, negative} = AXES[axis];
  const side = letter.toUpperCase();
  const size = Number(digits?.replace(',', '.'));
  if (
    !(size <= limit) ||
    (side && (sign || !(positive + negative).includes(side)))
  ) {
    return null;
  }
  return side === negative || (sign && sign !== '+') ? -size : size;
}
