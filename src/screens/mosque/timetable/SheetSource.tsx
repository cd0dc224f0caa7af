import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/basics/Banner';
import {Button} from '../../../components/basics/Button';
import {Icon} from '../../../components/basics/Icon';
import {TextField} from '../../../components/forms/TextField';
import {ListRow} from '../../../components/lists/ListRow';
import type {SheetProblem} from '../../../domain/timetable/problems';
import {useTranslation} from '../../../i18n/useTranslation';
import {pickFile} from '../../../services/device/files';
import {reportError} from '../../../services/errorLog';
import {MAX_SHEET_BYTES, sheetText} from '../../../services/sheetFile';

/** A pasted sheet, or a file with its name. */
export interface Source {
  text: string;
  name?: string;
}

interface SheetSourceProps {
  source: Source;
  onChange(source: Source): void;
}

async function chooseSheet(): Promise<Source | SheetProblem | undefined> {
  const file = await pickFile(MAX_SHEET_BYTES);
  if (typeof file === 'string') {
    return file === 'tooLarge' ? {code: file} : undefined;
  }
  const text = await sheetText(file.bytes);
  return typeof text === 'string' ? {name: file.name, text} : text;
}

export function SheetSource({source, onChange}: SheetSourceProps) {
  const {t} = useTranslation();
  const [refusal, setRefusal] = useState<SheetProblem>();

  async function choose() {
    const chosen = await chooseSheet().catch((error): SheetProblem => {
      reportError('read sheet', error);
      return {code: 'notText'};
    });
    setRefusal(chosen && 'code' in chosen ? chosen : undefined);
    if (chosen && 'text' in chosen) {
      onChange(chosen);
    }
  }

  return source.name === undefined ? (
    <>
      <Button
        look="outlined"
        icon="file-table-outline"
        label={t('timetable.chooseFile')}
        onPress={choose}
      />
      {refusal && (
        <Banner kind="error" text={t(`timetableProblem.${refusal.code}`)} />
      )}
      <TextField
        multiline
        label={t('timetable.paste')}
        hint={source.text ? undefined : t('timetable.pasteHint')}
        value={source.text}
        onChangeText={text => onChange({text})}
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
      onPress={() => onChange({text: ''})}
    />
  );
}

const styles = StyleSheet.create({pasted: {maxHeight: 140, fontSize: 13}});
