import type {Glyph} from '../../../components/basics/Icon';
import type {PrayerMark} from '../../../model/worship';
import type {Tone} from '../../../theme';
import {circle, diamond, square} from '../charts/shapes';

interface StatusLook {
  tone: Tone;
  glyph: Glyph;
  shape: typeof circle;
  /** Makes the shapes look equally large, and an unmarked prayer small. */
  scale: number;
}

/** Late and missed differ in shape too, and nothing is red. */
export const STATUS_LOOKS: Record<PrayerMark, StatusLook> = {
  jamaa: {tone: 'primary', glyph: 'circle', shape: circle, scale: 1},
  onTime: {tone: 'softGreen', glyph: 'circle', shape: circle, scale: 1},
  late: {tone: 'warningFill', glyph: 'rhombus', shape: diamond, scale: 1.2},
  missed: {tone: 'muted', glyph: 'square', shape: square, scale: 0.85},
  unset: {tone: 'outline', glyph: 'circle-medium', shape: circle, scale: 0.45},
};

export const STATUSES = Object.keys(STATUS_LOOKS) as PrayerMark[];
