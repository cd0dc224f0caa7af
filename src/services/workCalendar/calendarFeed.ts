import type {KeyValueStore} from '../core';
import {keychain} from '../device/keychain';
import {downloadCalendar} from './download';
import {explainSilence} from './explainSilence';

export interface CalendarFeed {
  /** Holds the subscription's address. */
  secrets: KeyValueStore;
  download(address: string): Promise<string>;
}

export const calendarFeed: CalendarFeed = {
  secrets: keychain,
  download: address => downloadCalendar(address).catch(explainSilence),
};
