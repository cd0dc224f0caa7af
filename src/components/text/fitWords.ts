import {Dimensions} from 'react-native';
import {withSoftHyphens} from '../../domain/syllables';
import {COLUMN} from '../../theme';

/** Sora's letters on average, as a share of the font size. */
const LETTER_WIDTH = 0.6;
/** The screen's margins, a card's, and an icon. */
const USUALLY_TAKEN = 100;

/**
 * Lets a word that is wider than its line break at a syllable, and not at
 * whichever letter comes last. `taken` is how much of the screen's width the
 * text cannot use. It does not watch the window, as every text calls it.
 */
export function fitWords(
  text: string,
  fontSize: number,
  maxScale = Infinity,
  taken = USUALLY_TAKEN,
) {
  const {width, fontScale} = Dimensions.get('window');
  const letter = LETTER_WIDTH * fontSize * Math.min(fontScale, maxScale);
  return withSoftHyphens(text, (Math.min(width, COLUMN) - taken) / letter);
}
