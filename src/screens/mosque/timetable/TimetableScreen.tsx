import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PeriodArrows} from '../../../components/layout/PeriodArrows';
import {Screen} from '../../../components/layout/Screen';
import {addMonths} from '../../../domain/time/dates';
import {
  useAppNavigation,
  type ScreenProps,
} from '../../../hooks/useAppNavigation';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../../queries/useStore';
import {dateSchema} from '../../../model/basics';
import {openMonth} from '../../../store/mosque/timetable';
import {selectToday} from '../../../store/selectors';
import {AdminOnly} from '../AdminOnly';
import {RequestState} from '../RequestState';
import {useRequest} from '../../../hooks/useRequest';
import type {Source} from './ImportSheet';
import {MonthEditor} from './MonthEditor';

function Timetable({route: {params}}: ScreenProps<'Timetable'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [openedOn] = useState(useAppSelector(selectToday));
  const [source, setSource] = useState<Source>({text: ''});
  const mosqueId = params?.mosqueId ?? '-';
  const first = dateSchema.safeParse(`${params?.month}-01`).data ?? openedOn;
  const month = first.slice(0, 7);
  const answer = useRequest(
    useCallback(
      () => dispatch(openMonth(mosqueId, month)),
      [dispatch, mosqueId, month],
    ),
  );

  const arrows = (
    <PeriodArrows
      label={format.date(first, 'month')}
      previousLabel={t('timetable.previousMonth')}
      nextLabel={t('timetable.nextMonth')}
      onStep={step => navigation.setParams({month: addMonths(month, step)})}
    />
  );

  return answer.data ? (
    <MonthEditor
      key={month}
      opened={answer.data}
      monthArrows={arrows}
      source={source}
      onSource={setSource}
    />
  ) : (
    <Screen title={t('timetable.title')}>
      {arrows}
      <RequestState answer={answer} />
    </Screen>
  );
}

export function TimetableScreen(props: ScreenProps<'Timetable'>) {
  return (
    <AdminOnly>
      <Timetable {...props} />
    </AdminOnly>
  );
}
