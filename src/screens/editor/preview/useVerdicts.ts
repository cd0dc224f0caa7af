import {followingPrayer} from '../../../domain/prayer/prayerDay';
import type {Forecast} from '../../../domain/tasks/forecast';
import {useClashWords} from '../../../hooks/useTaskRows';
import {useAdhanName, usePrayerName} from '../../../hooks/usePrayerName';
import {useTranslation} from '../../../i18n/useTranslation';
import {useFormat} from '../../../queries/useStore';
import type {Planned} from './usePlanned';
import type {VerdictProps} from './Verdict';

const say = (kind: VerdictProps['kind'], texts: string[]) =>
  texts.map(text => ({kind, text}));

/** What the preview has to say, the gravest first. */
export function useVerdicts(
  {task, outlook}: Planned,
  {noTime, misfit}: Forecast,
): VerdictProps[] {
  const {t} = useTranslation();
  const format = useFormat();
  const clashWords = useClashWords();
  const prayerName = usePrayerName();
  const adhanName = useAdhanName();
  const {item, block, layout, displaced, past} = outlook;
  const {prayer} = block.window;

  function misfitWords({
    date: from,
    past: limit,
  }: Required<Forecast>['misfit']) {
    const date = format.date(from, 'long');
    return limit === null || limit === 'bedtime'
      ? t(`preview.forecast.${limit ?? 'noRoom'}`, {date})
      : t('preview.forecast.overruns', {date, prayer: adhanName(from, limit)});
  }

  const clashes = item ? clashWords(item) : [];
  const noTimeNow = item?.noTimeFor.length ? clashes.slice(0, 1) : [];
  const dangers =
    noTime && noTimeNow.length === 0
      ? [
          t('preview.noTimeFrom', {
            prayer: prayerName(noTime),
            date: format.date(noTime.date, 'long'),
          }),
        ]
      : noTimeNow;
  const warnings = [
    ...(past ? [t('preview.past')] : []),
    ...(item || past
      ? []
      : [t('preview.noRoom', {prayer: prayerName(block.window)})]),
    ...clashes.slice(noTimeNow.length),
    ...displaced.slice(0, 1).map(title => t('preview.displaces', {title})),
  ];
  const now = [...say('danger', dangers), ...say('warning', warnings)];

  const next = prayerName(layout.day.windows[followingPrayer(prayer)]);
  const fine =
    task.canPrayDuring || prayer === 'isha'
      ? t('preview.free')
      : t('preview.fits', {prayer: next});
  const seasonal =
    misfit && item?.overrunMin === 0 && dangers.length === 0
      ? [misfitWords(misfit)]
      : [];
  return [
    ...(now.length > 0 ? now : say('good', [fine])),
    ...say('note', seasonal),
  ];
}
