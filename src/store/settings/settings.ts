import {basisOf, sameBasis} from '../../domain/prayer/history';
import {pick} from '../../domain/fields';
import {MINUTE, wholeMinute} from '../../domain/time/dates';
import {i18n} from '../../i18n';
import {create, type Change} from '../../model/change';
import {settingsSchema, type Settings} from '../../model/settings';
import type {CoreServices} from '../../services/core';
import type {Reader} from '../../services/db/engine/reader';
import {readSettings, storeSettings} from '../../services/storedSettings';
import {reportError} from '../../services/errorLog';
import {readClock} from '../clock/clock';
import {daysSkipped, holdToday} from '../day/holdLivedTime';
import type {AppThunk} from '../index';
import {settingsChanged} from './slice';
import {saveFailed} from '../write';

const show =
  (settings: Partial<Settings>): AppThunk =>
  dispatch => {
    if (settings.locale && settings.locale !== i18n.language) {
      i18n.changeLanguage(settings.locale);
    }
    dispatch(settingsChanged(settings));
  };

/** Starts a period in the place history if the settings differ from its last. */
async function newPeriod(
  read: Reader,
  settings: Settings,
  {now, newId}: CoreServices,
): Promise<Change[]> {
  const basis = settings.onboarded && basisOf(settings);
  // Periods from the future were made under a wrong clock, and do not count.
  const [last] = await read.select(
    'placePeriod',
    'WHERE deleted = 0 AND since < ? ORDER BY since DESC LIMIT 1',
    [wholeMinute(now()) + MINUTE],
  );
  if (!basis || sameBasis(basis, last?.basis)) {
    return [];
  }
  const since = Math.max(now(), (last?.since ?? 0) + 1);
  return [create('placePeriod', {id: newId(), since, basis})];
}

/** Reads the stored settings, and mends the history after a kill mid-change. */
export const loadSettings =
  (): AppThunk<Promise<void>> => async (dispatch, _getState, services) => {
    const locale = services.device().languageTag.startsWith('de') ? 'de' : 'en';
    const settings = await readSettings(services.storage, locale);
    dispatch(show(settings));
    await services.repository.run(async ({read, commit}) =>
      commit(await newPeriod(read, settings, services)),
    );
  };

/** Shows the change at once, and takes it back with a message if it fails. */
export const updateSettings =
  (change: Partial<Settings>): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, services) => {
    dispatch(readClock());
    const stateBefore = getState();
    const before = stateBefore.settings;
    const store = (settings: Settings) =>
      storeSettings(services.storage, settings);
    try {
      const settings = settingsSchema.parse({...before, ...change});
      dispatch(show(change));
      await store(settings);
      await services.repository.run(async ({read, commit}) => {
        const period = await newPeriod(read, settings, services);
        const held =
          period.length > 0 && before.onboarded
            ? [
                ...(await holdToday(read, stateBefore)),
                ...daysSkipped(stateBefore, getState()),
              ]
            : [];
        await commit([...held, ...period]);
      });
      return true;
    } catch (error) {
      reportError('settings', error);
      const keys = Object.keys(change) as (keyof Settings)[];
      dispatch(show(pick(before, keys)));
      dispatch(saveFailed());
      await store(getState().settings).catch(() => undefined);
      return false;
    }
  };
