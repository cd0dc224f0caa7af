import type {Change} from '../../model/change';
import type {Reader} from '../../services/db/engine/reader';
import type {AppThunk} from '../index';
import {write, type WriteOptions} from '../write';

export type WriteOutcome = 'saved' | 'refused' | 'failed';

/** A write whose plan may refuse it, by giving false. */
export const writeIfAllowed =
  (
    plan: (read: Reader) => Promise<Change[] | false>,
    onShown?: WriteOptions['onShown'],
  ): AppThunk<Promise<WriteOutcome>> =>
  async dispatch => {
    let allowed = true;
    const saved = await dispatch(
      write(
        async read => {
          const changes = await plan(read);
          allowed = changes !== false;
          return changes || [];
        },
        {onShown: () => allowed && onShown?.()},
      ),
    );
    if (!saved) {
      return 'failed';
    }
    return allowed ? 'saved' : 'refused';
  };
