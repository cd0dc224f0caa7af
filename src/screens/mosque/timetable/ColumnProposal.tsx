import {useState} from 'react';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {Labelled} from '../../../components/forms/Labelled';
import {ChoiceSheet} from '../../../components/sheets/ChoiceSheet';
import {JUMUAH, TIME_KINDS, type Column} from '../../../domain/timetable/cells';
import type {ProposedColumn} from '../../../domain/timetable/sheet/readTable';
import {useTranslation} from '../../../i18n/useTranslation';
import {PRAYERS} from '../../../model/basics';
import {useColumnName} from './useColumnName';

interface ColumnProposalProps {
  proposal: ProposedColumn[];
  onChange(columns: (Column | null)[]): void;
}

const CHOICES = [
  null,
  ...PRAYERS.flatMap(prayer => TIME_KINDS.map(kind => ({prayer, kind}))),
  JUMUAH,
];

/** The columns of a sheet that does not name them, each open to correction. */
export function ColumnProposal({proposal, onChange}: ColumnProposalProps) {
  const {t} = useTranslation();
  const nameOfColumn = useColumnName();
  const [asked, setAsked] = useState<number>();
  const nameOf = (column?: Column | null) =>
    column ? nameOfColumn(column) : t('timetable.unused');
  const names = CHOICES.map(nameOf);

  return (
    <Labelled label={t('timetableProblem.proposedColumns')}>
      <ChipRow>
        {proposal.map(({sample, column}, at) => (
          <Chip
            key={at}
            look={column ? 'action' : 'neutral'}
            label={`${sample} · ${nameOf(column)}`}
            onPress={() => setAsked(at)}
          />
        ))}
      </ChipRow>
      {asked !== undefined && (
        <ChoiceSheet
          title={t('timetable.whatColumn', {sample: proposal[asked]?.sample})}
          options={names.map((label, value) => ({label, value}))}
          value={names.indexOf(nameOf(proposal[asked]?.column))}
          onChoose={choice =>
            onChange(
              proposal.map(({column}, at) =>
                at === asked ? (CHOICES[choice] ?? null) : column,
              ),
            )
          }
          onClose={() => setAsked(undefined)}
        />
      )}
    </Labelled>
  );
}
