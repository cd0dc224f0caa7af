import type {Place} from '../../model/settings';
import {DEGREE} from '../prayer/sun';

export type Point = Pick<Place, 'lat' | 'lng'>;

const KM_PER_DEGREE = 111.2;
const SAME_AREA_KM = 30;

export function distanceKm(a: Point, b: Point): number {
  const apart = Math.abs(a.lng - b.lng);
  const east =
    Math.min(apart, 360 - apart) * Math.cos(((a.lat + b.lat) / 2) * DEGREE);
  return Math.hypot(a.lat - b.lat, east) * KM_PER_DEGREE;
}

/** Whether a mosque at one point still serves someone at the other. */
export const inSameArea = (a: Point, b: Point) =>
  distanceKm(a, b) <= SAME_AREA_KM;
