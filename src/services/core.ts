import type {Region} from '../i18n/format';
import type {Instant} from '../model/basics';
import type {Repository} from './db/engine/repository';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceInfo extends Region {
  timeZone: string;
  country: string;
}

/** What every feature stands on. Tests put their own in. */
export interface CoreServices {
  repository: Repository;
  storage: KeyValueStore;
  now(): Instant;
  newId(): string;
  device(): DeviceInfo;
  /** Calls the listener when the app comes to the front. */
  onResume(listener: () => void): void;
}
