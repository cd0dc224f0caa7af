import {useCallback, useState} from 'react';
import {Screen} from '../../../components/layout/Screen';
import {
  useAppNavigation,
  type ScreenProps,
} from '../../../hooks/useAppNavigation';
import {useRequest} from '../../../hooks/useRequest';
import {useTranslation} from '../../../i18n/useTranslation';
import {dateSchema} from '../../../model/basics';
import {useAppDispatch, useAppSelector} from '../../../queries/useStore';
import {openTable} from '../../../store/mosque/timetable';
import {selectToday} from '../../../store/selectors';
import {AdminOnly} from '../AdminOnly';
import {RequestState} from '../RequestState';
import {MonthArrows} from './MonthArrows';
import {MonthEditor} from './MonthEditor';

interface TimetableProps {
  id: string;
  month?: string;
  isOwn: boolean;
}

function Timetable({id, month: wanted, isOwn}: TimetableProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [openedOn] = useState(useAppSelector(selectToday));
  const first = dateSchema.safeParse(`${wanted}-01`).data ?? openedOn;
  const month = first.slice(0, 7);
  const answer = useRequest(
    useCallback(() => dispatch(openTable(id, month)), [dispatch, id, month]),
  );
  const showMonth = (next: string) => navigation.setParams({month: next});
  const arrows = (
    <MonthArrows
      month={month}
      atStart={isOwn && `${month}-01` <= openedOn}
      onChange={showMonth}
    />
  );

  return answer.data ? (
    <MonthEditor
      key={month}
      opened={answer.data}
      month={month}
      monthArrows={arrows}
      onMonth={showMonth}
    />
  ) : (
    <Screen title={t('timetable.title')}>
      {arrows}
      <RequestState answer={answer} />
    </Screen>
  );
}

/** A mosque's table for its admins, or the user's own, which needs no account. */
export function TimetableScreen({route: {params}}: ScreenProps<'Timetable'>) {
  const id = params?.mosqueId ?? '-';
  const isOwn = useAppSelector(state => state.settings.ownTimes?.id === id);
  const table = <Timetable id={id} month={params?.month} isOwn={isOwn} />;
  return isOwn ? table : <AdminOnly>{table}</AdminOnly>;
}
