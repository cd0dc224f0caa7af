import {useState} from 'react';
import {Chip, ChipRow} from '../../components/forms/Chip';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {ListSheet} from '../../components/sheets/ListSheet';
import {NameSheet} from '../../components/sheets/NameSheet';
import {Pending} from '../../components/layout/Pending';
import {filterAllowance} from '../../domain/access';
import {
  NO_FILTER,
  sameFilter,
  type TaskFilter,
} from '../../domain/search/filter';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useSavedFilterRows} from '../../queries/search';
import {useAppDispatch, useAppSelector} from '../../queries/useStore';
import {nameSchema, type SavedFilter} from '../../model/project';
import {
  deleteFilter,
  renameFilter,
  saveFilter,
} from '../../store/search/filters';
import {selectAccess} from '../../store/selectors';

interface SavedFiltersProps {
  filter: TaskFilter;
  onChange(filter: TaskFilter): void;
}

/** More than these are in a sheet. */
const CHIPS = 4;

export function SavedFilters({filter, onChange}: SavedFiltersProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const access = useAppSelector(selectAccess);
  const [editing, setEditing] = useState<SavedFilter | 'new' | null>(null);
  const [listing, setListing] = useState(false);
  const live = useSavedFilterRows();
  const saved = (live.data?.savedFilter ?? []).filter(each => !each.deleted);
  const {mayAdd, lockedIds} = filterAllowance(saved, access);
  const applied = saved.find(each => sameFilter(each, filter));
  const unsaved = !applied && !sameFilter(filter, NO_FILTER);
  const edited = editing === 'new' ? null : editing;

  const chips = saved.filter(
    (each, index) => index < CHIPS || each === applied,
  );
  const iconOf = ({id}: SavedFilter) =>
    lockedIds.has(id) ? 'lock-outline' : 'bookmark-outline';

  const close = () => setEditing(null);
  const toPaywall = () => navigation.navigate('Paywall', {feature: 'filters'});

  async function save(name: string) {
    const outcome = await dispatch(
      edited ? renameFilter(edited.id, name) : saveFilter(name, filter),
    );
    if (outcome === 'refused') {
      toPaywall();
    }
    return outcome !== 'failed';
  }

  const removal = edited && {
    question: t('naming.deleteQuestion', {name: edited.name}),
    onConfirm: () => dispatch(deleteFilter(edited.id)),
  };
  const readOnly = edited && lockedIds.has(edited.id);

  return (
    <>
      {live.failed && <Pending live={live} />}
      <ChipRow label={t('search.saved')}>
        {chips.map(each => {
          const locked = lockedIds.has(each.id);
          const selected = sameFilter(each, filter);
          return (
            <Chip
              key={each.id}
              icon={iconOf(each)}
              label={each.name}
              spoken={
                locked ? t('search.lockedSpoken', {name: each.name}) : undefined
              }
              selected={selected}
              onPress={() => onChange(selected ? NO_FILTER : each)}
            />
          );
        })}
        {saved.length > chips.length && (
          <Chip
            icon="dots-horizontal"
            label={t('search.allSaved')}
            onPress={() => setListing(true)}
          />
        )}
        {applied && (
          <Chip
            look="action"
            icon="pencil-outline"
            label={t(
              lockedIds.has(applied.id)
                ? 'search.deleteFilter'
                : 'search.editFilter',
            )}
            onPress={() => setEditing(applied)}
          />
        )}
        {unsaved && (
          <Chip
            look="action"
            icon="bookmark-plus-outline"
            label={t('search.saveFilter')}
            onPress={() => (mayAdd ? setEditing('new') : toPaywall())}
          />
        )}
        {unsaved && (
          <Chip
            icon="close"
            label={t('search.clear')}
            spoken={t('search.clearFilter')}
            onPress={() => onChange(NO_FILTER)}
          />
        )}
      </ChipRow>
      {listing && (
        <ListSheet<SavedFilter>
          title={t('search.saved')}
          items={saved}
          optionOf={each => ({
            label: each.name,
            icon: iconOf(each),
            chosen: each === applied,
          })}
          onChoose={onChange}
          onClose={() => setListing(false)}
        />
      )}
      {editing && !readOnly && (
        <NameSheet
          title={t(edited ? 'search.editFilter' : 'search.saveFilter')}
          label={t('naming.name')}
          initial={edited?.name}
          schema={nameSchema}
          onSave={save}
          removal={removal ?? undefined}
          onClose={close}
        />
      )}
      {removal && readOnly && (
        <ConfirmSheet
          danger
          title={removal.question}
          confirmLabel={t('common.delete')}
          onConfirm={removal.onConfirm}
          onClose={close}
        />
      )}
    </>
  );
}
