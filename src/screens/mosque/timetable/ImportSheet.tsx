import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/basics/Banner';
import {Button} from '../../../components/basics/Button';
import {Labelled} from '../../../components/forms/Labelled';
import {ListRow} from '../../../components/lists/ListRow';
import {Icon} from '../../../components/basics/Icon';
import {Segmented} from '../../../components/forms/Segmented';
import {Sheet} from '../../../components/sheets/Sheet';
import {TextField} from '../../../components/forms/TextField';
import {
  columnKey,
  type Draft,
  type TimeKind,
} from '../../../domain/timetable/cells';
import {
  MAX_SHEET_LENGTH,
  readTimetable,
} from '../../../domain/timetable/readTimetable';
import {useAppSelector} from '../../../queries/useStore';
import {MADHABS} from '../../../model/settings';
import {pickTextFile} from '../../../services/device/files';
import type {OpenMonth} from '../../../store/mosque/timetable';
import {KindChoice} from './KindChoice';
import {ProblemList} from './ProblemList';

/** A pasted sheet, or a file with its name. */
export interface Source {
  text: string;
  name?: string;
  plainKind?: TimeKind;
}

interface ImportSheetProps {
  open: OpenMonth;
  source: Source;
  onSource(source: Source): void;
  onImport(cells: Draft, kind: TimeKind): void;
  onClose(): void;
}

export function ImportSheet({
  open: {mosque, month, draft},
  source,
  onSource,
  onImport,
  onClose,
}: ImportSheetProps) {
  const {t} = useTranslation();
  const ownMadhab = useAppSelector(state => state.settings.asrMadhab);
  const [asrMadhab, setAsrMadhab] = useState(ownMadhab);
  const {plainKind = 'adhan'} = source;
  const [refusal, setRefusal] = useState<'tooLarge' | 'notText'>();
  const text = useDeferredValue(source.text);
  const reading = useMemo(
    () =>
      text.trim() || source.name
        ? readTimetable(text, {...mosque, month, asrMadhab, plainKind})
        : null,
    [text, source.name, mosque, month, asrMadhab, plainKind],
  );

  const count = Object.keys(reading?.draft ?? {}).length;
  // A sheet of iqamas lacks nothing if the table has the adhans.
  const problems = reading?.problems.filter(
    ({code, prayer, kind}) =>
      !(code === 'missingColumn' && prayer && kind) ||
      !Object.values(draft).some(row => row[columnKey({prayer, kind})]),
  );

  async function chooseFile() {
    const file = await pickTextFile(MAX_SHEET_LENGTH).catch(
      () => 'notText' as const,
    );
    if (typeof file === 'object') {
      setRefusal(undefined);
      onSource(file);
    } else if (file !== 'cancelled') {
      setRefusal(file);
    }
  }

  return (
    <Sheet title={t('timetable.import')} onClose={onClose}>
      {source.name === undefined ? (
        <>
          <Button
            look="outlined"
            icon="file-table-outline"
            label={t('timetable.chooseFile')}
            onPress={chooseFile}
          />
          <TextField
            multiline
            label={t('timetable.paste')}
            hint={reading ? undefined : t('timetable.pasteHint')}
            value={source.text}
            onChangeText={pasted => onSource({...source, text: pasted})}
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.pasted}
          />
        </>
      ) : (
        <ListRow
          icon="file-table-outline"
          title={source.name}
          detail={t('timetable.otherFile')}
          end={<Icon name="close" tone="muted" />}
          onPress={() => onSource({text: ''})}
        />
      )}
      {refusal && (
        <Banner kind="error" text={t(`timetableProblem.${refusal}`)} />
      )}
      {count > 0 && (
        <Labelled label={t('timetable.plainKind')}>
          <KindChoice
            label={t('timetable.plainKind')}
            value={plainKind}
            onChange={kind => onSource({...source, plainKind: kind})}
          />
        </Labelled>
      )}
      {reading?.hasBothAsrs && (
        <Labelled label={t('timetable.whichAsr')}>
          <Segmented
            label={t('timetable.whichAsr')}
            options={MADHABS.map(value => ({
              value,
              label: t(`setup.madhabs.${value}`),
            }))}
            value={asrMadhab}
            onChange={madhab => setAsrMadhab(madhab)}
          />
        </Labelled>
      )}
      <ProblemList problems={problems ?? []} />
      {reading && count > 0 && (
        <Button
          label={t('timetable.takeDays', {count})}
          onPress={() => {
            onClose();
            onImport(reading.draft, plainKind);
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({pasted: {maxHeight: 140, fontSize: 13}});
