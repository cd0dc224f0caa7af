import {tickSchema, type Tick} from '../../model/companion';
import type {Stamps} from '../../model/entities';

/** More than a watch can tick off from one snapshot. */
const REMEMBERED_TICKS = 200;

/** Null for text that is no tick, or one from a newer watch app. */
export function readTick(text: string): Tick | null {
  try {
    return tickSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** A tick that was delayed must not undo what the user did on the phone since. */
export function isOvertaken(tick: Tick, stamps: Stamps | undefined): boolean {
  return (stamps?.status ?? 0) > tick.at;
}

export function rememberTick(ids: readonly string[], id: string): string[] {
  return [...ids.filter(each => each !== id), id].slice(-REMEMBERED_TICKS);
}
