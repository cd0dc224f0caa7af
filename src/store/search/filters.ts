import {filterAllowance} from '../../domain/access';
import {pick} from '../../domain/fields';
import type {TaskFilter} from '../../domain/search/filter';
import {create, patch, remove} from '../../model/change';
import type {AppThunk} from '../index';
import {selectAccess} from '../selectors';
import {write} from '../write';
import {writeIfAllowed, type WriteOutcome} from '../writes/writeIfAllowed';

export const saveFilter =
  (name: string, filter: TaskFilter): AppThunk<Promise<WriteOutcome>> =>
  (dispatch, getState, {newId, now}) =>
    dispatch(
      writeIfAllowed(async read => {
        const filters = await read.all('savedFilter');
        const saved = {
          ...pick(filter, ['projectIds', 'priorities', 'status']),
          id: newId(),
          name: name.trim(),
          createdAt: now(),
        };
        const {mayAdd} = filterAllowance(filters, selectAccess(getState()));
        return mayAdd && [create('savedFilter', saved)];
      }),
    );

export const renameFilter =
  (id: string, name: string): AppThunk<Promise<WriteOutcome>> =>
  (dispatch, getState) =>
    dispatch(
      writeIfAllowed(async read => {
        const filters = await read.all('savedFilter');
        const {lockedIds} = filterAllowance(filters, selectAccess(getState()));
        return (
          !lockedIds.has(id) && [patch('savedFilter', id, {name: name.trim()})]
        );
      }),
    );

export const deleteFilter = (id: string) => write([remove('savedFilter', id)]);
