import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Button} from '../../../components/basics/Button';
import {IconButton} from '../../../components/basics/IconButton';
import {Pending} from '../../../components/layout/Pending';
import {List} from '../../../components/lists/List';
import {PlanRow} from '../../../components/lists/PlanRow';
import {ChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {Sheet} from '../../../components/sheets/Sheet';
import {isToDo} from '../../../domain/schedule/replan';
import type {TaskView} from '../../../domain/series/recurrence';
import {useCompact} from '../../../hooks/useCompact';
import {useDayName} from '../../../hooks/useDayName';
import {useTaskRows} from '../../../hooks/useTaskRows';
import {useTranslation} from '../../../i18n/useTranslation';
import type {Task} from '../../../model/task';
import {useBacklog} from '../../../queries/day';
import {useAppDispatch, useFormat} from '../../../queries/useStore';
import {moveToLater, moveToTomorrow} from '../../../store/tasks/move';
import {replanForToday} from '../../../store/tasks/replan';
import {space} from '../../../theme';
import {useOpenPart, type BacklogName} from '../openParts';

interface BacklogSheetProps {
  list: BacklogName;
  onClose(): void;
}

const MOVES = {
  today: (id: string) => replanForToday(id),
  tomorrow: (id: string) => moveToTomorrow([id]),
  later: (id: string) => moveToLater([id]),
};

/** "Carried over" or "Later", with the ways to plan one task or all. */
export function BacklogSheet({list, onClose}: BacklogSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const openPart = useOpenPart();
  const dayName = useDayName();
  const compact = useCompact();
  const taskRow = useTaskRows();
  const backlog = useBacklog();
  const [optionsFor, setOptionsFor] = useState<Task | null>(null);
  const views = backlog[list];
  const open = views
    .map(({task}) => task)
    .filter(task => task.status === 'open');
  const toDoIds = open.filter(isToDo).map(task => task.id);

  function renderTask(view: TaskView) {
    const {task} = view;
    const when = [
      dayName(task.date),
      task.fixedTime && format.clock(task.fixedTime),
    ];
    const row = taskRow(
      view,
      task.later ? undefined : when.filter(Boolean).join(', '),
    );
    return (
      <View style={styles.row}>
        <PlanRow
          {...row}
          appointment={task.anchorMode === 'fixed'}
          onOpen={id => {
            onClose();
            row.onOpen(id);
          }}
          onOptions={row.done ? undefined : () => setOptionsFor(task)}
          action={
            !row.done &&
            !compact && (
              <IconButton
                icon="calendar-today"
                tone="primary"
                label={t('backlog.todaySpoken', {title: task.title})}
                onPress={() => dispatch(replanForToday(task.id))}
              />
            )
          }
        />
      </View>
    );
  }

  const forAll = (label: string, move: typeof moveToLater) => (
    <View style={styles.half}>
      <Button
        look="outlined"
        label={label}
        onPress={() => {
          onClose();
          dispatch(move(toDoIds));
        }}
      />
    </View>
  );

  const footer = toDoIds.length > 0 && (
    <>
      <Button
        label={t('backlog.fitAll')}
        onPress={() => openPart({type: 'sheet', sheet: {name: 'replan', list}})}
      />
      <View style={styles.pair}>
        {forAll(t('backlog.allTomorrow'), moveToTomorrow)}
        {list === 'carried' && forAll(t('backlog.allLater'), moveToLater)}
      </View>
    </>
  );

  const options = [
    {value: 'today', icon: 'calendar-today', label: t('backlog.fitOne')},
    {
      value: 'tomorrow',
      icon: 'calendar-arrow-right',
      label: t('today.moveToTomorrow'),
    },
    {value: 'later', icon: 'inbox-outline', label: t('today.moveToLater')},
  ] as const;

  return (
    <Sheet
      title={t(`backlog.${list}`)}
      subtitle={
        open.length > 0 ? t('backlog.open', {count: open.length}) : undefined
      }
      scrolls={false}
      footer={footer}
      onClose={onClose}>
      <Pending live={backlog.live} />
      {views.length > 0 && (
        <List
          fit
          items={views}
          keyOf={view => view.task.id}
          renderItem={renderTask}
          inset={0}
        />
      )}
      {backlog.live.current && views.length === 0 && (
        <AppText tone="muted" style={styles.empty}>
          {t('backlog.empty')}
        </AppText>
      )}
      {optionsFor && (
        <ChoiceSheet
          title={optionsFor.title}
          options={options.filter(({value}) => value !== list)}
          onChoose={move => dispatch(MOVES[move](optionsFor.id))}
          onClose={() => setOptionsFor(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Within the entry, which would cut off the row's shadow.
  row: {paddingHorizontal: space.md, paddingVertical: space.xs},
  pair: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  half: {flexGrow: 1},
  empty: {padding: space.md, paddingBottom: space.xl, textAlign: 'center'},
});
