import {ON_PROJECT} from '../../theme';

/** Up to this luminance white has a contrast of 4.5, and from it on black has. */
const WHITE_UP_TO = 1.05 / 4.5 - 0.05;
const WEIGHTS = [0.2126, 0.7152, 0.0722];

/** The colour of text on a project's colour, which an import may have chosen. */
export function inkOn(color: string): string {
  const luminance = WEIGHTS.reduce((sum, weight, at) => {
    const level = parseInt(color.slice(1 + 2 * at, 3 + 2 * at), 16) / 255;
    const linear =
      level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
  return luminance <= WHITE_UP_TO ? ON_PROJECT : 'black';
}
