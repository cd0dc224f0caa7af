import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppState} from 'react-native';
import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import {v4 as uuid} from 'uuid';
import type {CoreServices} from '../core';
import {STORAGE_NAME} from '../storageName';

export function systemServices(): Omit<CoreServices, 'repository'> {
  return {
    storage: createAsyncStorage(STORAGE_NAME),
    now: () => Date.now(),
    newId: () => uuid(),
    // Asked natively each time: Hermes keeps the old zone after a change.
    device: () => ({
      languageTag: getLocales()[0]?.languageTag ?? 'en',
      uses24Hours: uses24HourClock(),
      timeZone: getTimeZone(),
      country: getCountry(),
    }),
    onResume: listener => {
      AppState.addEventListener('change', state => {
        if (state === 'active') {
          listener();
        }
      });
    },
  };
}
