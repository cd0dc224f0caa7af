import type {Instant, Locale} from '../../model/basics';
import {DAY} from '../time/dates';
import {zoneOffset} from '../time/zones';
import type {Gazetteer} from './cities';
import type {Point} from './distance';

/**
 * The city of a point that the device found. The device's zone only decides
 * between the sides of a border, as a traveller's phone may keep home time.
 */
export function cityOfFix(
  gazetteer: Gazetteer,
  point: Point,
  device: {locale: Locale; timeZone: string; now: Instant},
) {
  const seasons = [device.now, device.now + 182 * DAY];
  return gazetteer.nearest(point, device.locale, zone =>
    seasons.every(
      at => zoneOffset(at, zone) === zoneOffset(at, device.timeZone),
    ),
  );
}
