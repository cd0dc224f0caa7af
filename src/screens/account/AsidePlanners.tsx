import {useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {ListRow} from '../../components/lists/ListRow';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {Sheet} from '../../components/sheets/Sheet';
import {dateAt} from '../../domain/time/zones';
import {useSending} from '../../hooks/useRequest';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
  useServices,
} from '../../queries/useStore';
import type {AsidePlanner} from '../../services/account/putAside';
import {showToast} from '../../store/toast/slice';

const ACTIONS = ['reopen', 'takeOver', 'removeAside'] as const;
type Action = (typeof ACTIONS)[number];

/** The planners that are put aside on this device, and what can be done with each. */
export function AsidePlanners() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const {cloud} = useServices();
  const planners = useAppSelector(state => state.account.aside);
  const email = useAppSelector(state => state.account.account?.email);
  const {send} = useSending();
  const [chosen, setChosen] = useState<{
    planner: AsidePlanner;
    action?: Action;
  }>();
  const close = () => setChosen(undefined);

  const titleOf = ({owner}: AsidePlanner) =>
    owner?.email
      ? t('account.aside.of', {email: owner.email})
      : t('account.aside.unnamed');
  const perform = (planner: AsidePlanner, action: Action) =>
    send(async () => {
      await cloud[action](planner);
      dispatch(showToast({text: t(`account.aside.${action}.done`)}));
    });
  const {planner, action} = chosen ?? {};

  return (
    <>
      {planners.map(each => (
        <ListRow
          key={each.id}
          icon="archive-outline"
          title={titleOf(each)}
          detail={t('account.aside.since', {
            date: format.date(dateAt(each.since, format.timeZone), 'year'),
          })}
          onPress={() => setChosen({planner: each})}
        />
      ))}
      {planner && !action && (
        <Sheet
          title={t('account.aside.title')}
          subtitle={titleOf(planner)}
          onClose={close}>
          <AppText>{t('account.aside.text')}</AppText>
          {ACTIONS.filter(each => email || each !== 'takeOver').map(each => (
            <Button
              key={each}
              look={each === 'removeAside' ? 'danger' : 'outlined'}
              label={t(`account.aside.${each}.title`)}
              onPress={() => setChosen({planner, action: each})}
            />
          ))}
        </Sheet>
      )}
      {planner && action && (
        <ConfirmSheet
          danger={action === 'removeAside'}
          title={titleOf(planner)}
          text={t(`account.aside.${action}.text`, {email})}
          confirmLabel={t(`account.aside.${action}.title`)}
          onConfirm={() => perform(planner, action)}
          onClose={close}
        />
      )}
    </>
  );
}
