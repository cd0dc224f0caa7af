import type {Activity, ProjectFilter} from '../../../domain/insights/activity';
import type {Occasion} from '../../../domain/insights/nextOccasion';
import type {Detail} from '../detail';
import {BatchSheet} from './BatchSheet';
import {ClashSheet} from './ClashSheet';
import type {DetailSheetProps} from './LineSheet';
import {PlanSheet} from './PlanSheet';
import {PrayerDaysSheet} from './PrayerDaysSheet';
import {SlipSheet} from './SlipSheet';
import {TimedSheet} from './TimedSheet';
import {WorkSheet} from './WorkSheet';

interface AnySheetProps extends DetailSheetProps {
  detail: Detail;
  activity: Activity;
  project: ProjectFilter;
  onPlan(occasion: Occasion): void;
}

export function DetailSheet({
  detail,
  activity,
  project,
  onPlan,
  ...sheet
}: AnySheetProps) {
  switch (detail.kind) {
    case 'work':
      return (
        <WorkSheet
          {...sheet}
          detail={detail}
          activity={activity}
          onPlan={onPlan}
        />
      );
    case 'plan':
      return <PlanSheet {...sheet} prayer={detail.prayer} />;
    case 'slip':
      return (
        <SlipSheet
          {...sheet}
          prayer={detail.prayer}
          better={detail.better}
          project={project}
        />
      );
    case 'batch':
      return <BatchSheet {...sheet} />;
    case 'timed':
      return <TimedSheet {...sheet} seriesId={detail.seriesId} />;
    case 'prayerDays':
      return (
        <PrayerDaysSheet
          {...sheet}
          prayer={detail.prayer}
          weekday={detail.weekday}
        />
      );
    case 'clash':
      return <ClashSheet {...sheet} prayer={detail.prayer} />;
  }
}
