import {useState, type ReactNode} from 'react';
import {AppText} from '../../../components/basics/AppText';
import {Button} from '../../../components/basics/Button';
import {IconButton} from '../../../components/basics/IconButton';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {Screen} from '../../../components/layout/Screen';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {inSameArea} from '../../../domain/places/distance';
import {datesOfMonth} from '../../../domain/time/dates';
import type {Draft, TimeKind} from '../../../domain/timetable/cells';
import {calculatedDraft} from '../../../domain/timetable/fill';
import {
  changesIn,
  checkTable,
  monthsOf,
  pickEdit,
} from '../../../domain/timetable/tableEdit';
import {useTranslation} from '../../../i18n/useTranslation';
import type {IsoDate} from '../../../model/basics';
import {useAppDispatch, useAppSelector} from '../../../queries/useStore';
import {ownDraft, selectStandIn} from '../../../store/mosque/ownTimes';
import type {OpenTable} from '../../../store/mosque/timetable';
import {selectSettings} from '../../../store/selectors';
import {showToast} from '../../../store/toast/slice';
import {DaySheet} from './DaySheet';
import {ImportSheet} from './ImportSheet';
import {KindChoice} from './KindChoice';
import {MonthGrid} from './MonthGrid';
import {PublishSheet} from './PublishSheet';
import {RuleSheet} from './RuleSheet';
import {useTableEditor} from './useTableEditor';

interface MonthEditorProps {
  opened: OpenTable;
  month: string;
  monthArrows: ReactNode;
  onMonth(month: string): void;
}

type Tool = 'calculate' | 'rule' | 'import' | 'discard' | 'publish';

const TOOLS = [
  {tool: 'import', icon: 'file-table-outline', text: 'timetable.import'},
  {tool: 'calculate', icon: 'weather-sunny', text: 'timetable.calculate'},
  {tool: 'rule', icon: 'format-color-fill', text: 'timetable.byRule'},
] as const;

/** Shows one month of a table. Changes to all of its months go out together. */
export function MonthEditor({
  opened,
  month,
  monthArrows,
  onMonth,
}: MonthEditorProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {method, asrMadhab, nightRule, ownTimes} =
    useAppSelector(selectSettings);
  const ownAdhans = useAppSelector(selectStandIn);
  const editor = useTableEditor(opened);
  const {open} = editor;
  const {mosque, isOwn} = open;
  const [kind, setKind] = useState<TimeKind>('adhan');
  const [tool, setTool] = useState<Tool>();
  const [day, setDay] = useState<{date: IsoDate; typed?: boolean}>();
  const closeTool = () => setTool(undefined);

  const standIn = isOwn ? ownAdhans : undefined;
  const checkMonth = (wanted: string) =>
    checkTable(
      pickEdit(open, date => date.startsWith(wanted)),
      mosque,
      standIn,
    );
  const problemsIn = ({errors, warnings}: typeof check) => [
    ...errors,
    ...warnings,
  ];
  const check = checkMonth(month);
  const toCheck = problemsIn(check).length;
  const changed =
    check.changedDates.length +
    Object.keys(changesIn(open)).filter(date => !date.startsWith(month)).length;
  const words = isOwn ? 'own' : 'mosque';
  const isEmpty = Object.keys(check.tidy).length === 0;
  const status = [
    changed > 0 && t(`timetable.${words}.changed`, {count: changed}),
    !changed && t(isEmpty ? 'timetable.empty' : `timetable.${words}.upToDate`),
    toCheck > 0 && t('timetable.toCheck', {count: toCheck}),
  ];

  function openDay(date: IsoDate) {
    closeTool();
    setDay({date});
  }

  async function add(cells: Draft, shownKind: TimeKind) {
    await editor.add(cells);
    setKind(shownKind);
    const months = monthsOf(cells);
    if (!months.includes(month)) {
      onMonth(months.find(each => each >= open.since.slice(0, 7)) ?? month);
    }
  }

  async function publish() {
    await editor.publish();
    closeTool();
    dispatch(showToast({text: t(`timetable.${words}.publishedToast`)}));
  }

  const header = (
    <>
      {monthArrows}
      <ChipRow>
        {TOOLS.map(each => (
          <Chip
            key={each.tool}
            look="action"
            icon={each.icon}
            label={t(each.text)}
            onPress={() => setTool(each.tool)}
          />
        ))}
        {!isOwn && ownTimes && inSameArea(ownTimes.place, mosque) && (
          <Chip
            look="action"
            icon="account-clock-outline"
            label={t('timetable.fromOwn')}
            onPress={() => add(dispatch(ownDraft(month)), 'iqama')}
          />
        )}
      </ChipRow>
      <KindChoice
        label={t('timetable.shown')}
        value={kind}
        onChange={setKind}
      />
    </>
  );

  return (
    <Screen
      title={isOwn ? t('ownTimes.table') : mosque.name}
      scrolls={false}
      actions={
        <IconButton
          icon="undo"
          label={t('common.undo')}
          disabled={!editor.canUndo}
          onPress={editor.undo}
        />
      }
      footer={
        <>
          <AppText variant="small" tone="muted" aria-live="polite">
            {status.filter(Boolean).join(' · ')}
          </AppText>
          {changed > 0 && (
            <Button
              label={t(`timetable.${words}.review`)}
              onPress={() => setTool('publish')}
            />
          )}
        </>
      }>
      <MonthGrid
        dates={datesOfMonth(month).filter(date => date >= open.since)}
        kind={kind}
        check={check}
        onOpen={openDay}
        header={header}
        footer={
          changed > 0 && (
            <Button
              look="danger"
              label={t('timetable.discard')}
              onPress={() => setTool('discard')}
            />
          )
        }
      />

      {day && (
        <DaySheet
          date={day.date}
          row={open.draft[day.date] ?? {}}
          problems={problemsIn(checkMonth(day.date.slice(0, 7))).filter(
            problem => problem.date === day.date,
          )}
          onChange={cells => {
            editor.type({[day.date]: cells}, !day.typed);
            setDay({...day, typed: true});
          }}
          onClose={() => setDay(undefined)}
        />
      )}
      {tool === 'calculate' && (
        <ConfirmSheet
          title={t('timetable.calculate')}
          text={t('timetable.calculateText', {
            method: t(`setup.methods.${method}`),
            madhab: t(`setup.madhabs.${asrMadhab}`),
          })}
          confirmLabel={t('timetable.fillAdhans')}
          onConfirm={() =>
            add(
              calculatedDraft(month, {...mosque, method, asrMadhab, nightRule}),
              'adhan',
            )
          }
          onClose={closeTool}
        />
      )}
      {tool === 'rule' && (
        <RuleSheet
          open={open}
          month={month}
          onFill={(draft, filledKind) => {
            editor.replace(draft);
            setKind(filledKind);
          }}
          onClose={closeTool}
        />
      )}
      {tool === 'import' && (
        <ImportSheet
          site={mosque}
          month={month}
          table={open}
          onImport={add}
          onClose={closeTool}
        />
      )}
      {tool === 'discard' && (
        <ConfirmSheet
          danger
          title={t('timetable.discard')}
          text={t('timetable.discardText')}
          confirmLabel={t('timetable.discard')}
          onConfirm={() => editor.replace(open.published)}
          onClose={closeTool}
        />
      )}
      {tool === 'publish' && (
        <PublishSheet
          open={open}
          standIn={standIn}
          onOpenDay={openDay}
          onPublish={publish}
          onClose={closeTool}
        />
      )}
    </Screen>
  );
}
