import {useState} from 'react';
import {OptionRow} from '../../components/forms/OptionRow';
import {List} from '../../components/lists/List';
import {ListRow} from '../../components/lists/ListRow';
import {Sheet} from '../../components/sheets/Sheet';
import {daysBetween} from '../../domain/time/dates';
import {useTranslation} from '../../i18n/useTranslation';
import type {Pause} from '../../model/worship';
import {usePauses} from '../../queries/practices';
import {useFormat} from '../../queries/useStore';
import {PauseSheet} from './PauseSheet';

/** Opens the list of all pauses, whose dates stay off the tab itself. */
export function PauseList() {
  const {t} = useTranslation();
  const format = useFormat();
  const pauses = usePauses();
  const [open, setOpen] = useState(false);
  const [edited, setEdited] = useState<Pause | null>(null);

  function renderPause(pause: Pause) {
    const {startDate, endDate} = pause;
    return (
      <ListRow
        title={
          endDate
            ? `${format.date(startDate, 'short')} – ${format.date(endDate, 'year')}`
            : t('pause.sinceDate', {date: format.date(startDate, 'year')})
        }
        detail={
          endDate
            ? t('ibadat.days', {count: daysBetween(startDate, endDate) + 1})
            : t('pause.stillRunning')
        }
        onPress={() => {
          setOpen(false);
          setEdited(pause);
        }}
      />
    );
  }

  return (
    <>
      {pauses.length > 0 && (
        <OptionRow
          icon="calendar-edit"
          label={t('pause.list')}
          detail={t('pause.listDetail')}
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <Sheet
          scrolls={false}
          title={t('pause.list')}
          onClose={() => setOpen(false)}>
          <List
            fit
            items={pauses}
            keyOf={pause => pause.id}
            renderItem={renderPause}
          />
        </Sheet>
      )}
      {edited && <PauseSheet pause={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
