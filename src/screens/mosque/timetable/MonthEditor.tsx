import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/basics/AppText';
import {Button} from '../../../components/basics/Button';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {IconButton} from '../../../components/basics/IconButton';
import {Screen} from '../../../components/layout/Screen';
import {mergeDrafts, type TimeKind} from '../../../domain/timetable/cells';
import {calculatedDraft} from '../../../domain/timetable/fill';
import {useAppDispatch, useAppSelector} from '../../../queries/useStore';
import type {IsoDate} from '../../../model/basics';
import type {OpenMonth} from '../../../store/mosque/timetable';
import {selectSettings} from '../../../store/selectors';
import {showToast} from '../../../store/toast/slice';
import {DaySheet} from './DaySheet';
import {ImportSheet, type Source} from './ImportSheet';
import {KindChoice} from './KindChoice';
import {MonthGrid} from './MonthGrid';
import {PublishSheet} from './PublishSheet';
import {RuleSheet} from './RuleSheet';
import {useMonthEditor} from './useMonthEditor';

interface MonthEditorProps {
  opened: OpenMonth;
  monthArrows: ReactNode;
  /** Outlives the month, as one sheet may hold a year. */
  source: Source;
  onSource(source: Source): void;
}

type Tool = 'calculate' | 'rule' | 'import' | 'discard' | 'publish';

const TOOLS = [
  {tool: 'import', icon: 'file-table-outline', text: 'timetable.import'},
  {tool: 'calculate', icon: 'weather-sunny', text: 'timetable.calculate'},
  {tool: 'rule', icon: 'format-color-fill', text: 'timetable.byRule'},
] as const;

export function MonthEditor({opened, monthArrows, ...sheet}: MonthEditorProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {method, asrMadhab, nightRule} = useAppSelector(selectSettings);
  const editor = useMonthEditor(opened);
  const {open, check} = editor;
  const {mosque, month} = open;
  const [kind, setKind] = useState<TimeKind>('adhan');
  const [tool, setTool] = useState<Tool>();
  const [day, setDay] = useState<{date: IsoDate; typed?: boolean}>();
  const closeTool = () => setTool(undefined);
  const changed = check.changedDates.length;
  const isEmpty = Object.keys(check.tidy).length === 0;
  const problems = [...check.errors, ...check.warnings];

  function openDay(date: IsoDate) {
    closeTool();
    setDay({date});
  }

  function calculate() {
    const rules = {...mosque, method, asrMadhab, nightRule};
    editor.replace(mergeDrafts(open.draft, calculatedDraft(month, rules)));
    setKind('adhan');
  }

  async function publish() {
    await editor.publish();
    closeTool();
    dispatch(showToast({text: t('timetable.publishedToast')}));
  }

  const status = [
    changed > 0 && t('timetable.changed', {count: changed}),
    !changed && t(isEmpty ? 'timetable.empty' : 'timetable.upToDate'),
    problems.length > 0 && t('timetable.toCheck', {count: problems.length}),
  ];

  return (
    <Screen
      title={mosque.name}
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
              label={t('timetable.review')}
              onPress={() => setTool('publish')}
            />
          )}
        </>
      }>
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
      </ChipRow>
      <KindChoice
        label={t('timetable.shown')}
        value={kind}
        onChange={setKind}
      />
      <MonthGrid month={month} kind={kind} check={check} onOpen={openDay} />
      {changed > 0 && (
        <Button
          look="danger"
          label={t('timetable.discard')}
          onPress={() => setTool('discard')}
        />
      )}

      {day && (
        <DaySheet
          date={day.date}
          row={open.draft[day.date] ?? {}}
          problems={problems.filter(problem => problem.date === day.date)}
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
          onConfirm={calculate}
          onClose={closeTool}
        />
      )}
      {tool === 'rule' && (
        <RuleSheet
          open={open}
          onFill={(draft, filledKind) => {
            editor.replace(draft);
            setKind(filledKind);
          }}
          onClose={closeTool}
        />
      )}
      {tool === 'import' && (
        <ImportSheet
          {...sheet}
          open={open}
          onImport={(cells, importedKind) => {
            editor.replace(mergeDrafts(open.draft, cells));
            setKind(importedKind);
          }}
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
          month={month}
          check={check}
          onOpenDay={openDay}
          onPublish={publish}
          onClose={closeTool}
        />
      )}
    </Screen>
  );
}
