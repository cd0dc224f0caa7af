import {useState} from 'react';
import {AppText} from '../../../components/basics/AppText';
import {Banner} from '../../../components/basics/Banner';
import {Button} from '../../../components/basics/Button';
import {Screen} from '../../../components/layout/Screen';
import {Section} from '../../../components/layout/Section';
import {DiscardSheet} from '../../../components/sheets/DiscardSheet';
import {RULE_NAMES, unclearRules} from '../../../domain/timetable/ownRules';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import {placeName} from '../../../i18n/placeName';
import {useTranslation} from '../../../i18n/useTranslation';
import {NO_RULES, type OwnRules, type OwnTimes} from '../../../model/ownTimes';
import type {Place} from '../../../model/settings';
import {useAppDispatch, useAppSelector} from '../../../queries/useStore';
import {saveOwnTimes, selectOwnTimes} from '../../../store/mosque/ownTimes';
import {selectSettings} from '../../../store/selectors';
import {showToast} from '../../../store/toast/slice';
import {PlaceField} from '../../setup/PlaceField';
import {OwnSheetSection} from './OwnSheetSection';
import {RemoveOwnTimes} from './RemoveOwnTimes';
import {RuleFields} from './RuleFields';

function OwnTimesForm({place, own}: {place: Place; own: OwnTimes | null}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState<Partial<OwnRules>>({});
  const [unclear, setUnclear] = useState<(keyof OwnRules)[]>([]);
  const saved = own?.rules ?? NO_RULES;
  const rules = {...saved, ...typed};
  const isChanged = RULE_NAMES.some(name => rules[name] !== saved[name]);
  const guard = useLeaveGuard(isChanged);

  async function save() {
    const names = unclearRules(rules);
    setUnclear(names);
    if (names.length > 0) {
      dispatch(showToast({text: t('ownTimes.notSaved'), isError: true}));
    } else if (!isChanged) {
      guard.leave();
    } else if (await dispatch(saveOwnTimes(rules))) {
      dispatch(showToast({text: t('ownTimes.saved')}));
      guard.leave();
    }
  }

  return (
    <Screen
      title={t('ownTimes.title')}
      footer={<Button label={t('common.save')} onPress={save} />}>
      <AppText variant="label" tone="muted">
        {t('ownTimes.private')}
      </AppText>
      <OwnSheetSection place={place} />
      <Section title={t('ownTimes.rules')}>
        <AppText variant="small" tone="muted">
          {t('ownTimes.hint')}
        </AppText>
        <RuleFields
          rules={rules}
          unclear={unclear}
          onChange={(name, text) => {
            setTyped({...typed, [name]: text});
            setUnclear(unclear.filter(each => each !== name));
          }}
          onSubmit={save}
        />
      </Section>
      {own && <RemoveOwnTimes own={own} />}
      {guard.asking && (
        <DiscardSheet onDiscard={guard.leave} onClose={guard.stay} />
      )}
    </Screen>
  );
}

export function OwnTimesScreen() {
  const {t} = useTranslation();
  const {place, ownTimes, locale} = useAppSelector(selectSettings);
  const own = useAppSelector(selectOwnTimes);
  if (place && own === ownTimes) {
    return <OwnTimesForm place={place} own={own} />;
  }
  return (
    <Screen title={t('ownTimes.title')}>
      {place && ownTimes ? (
        <>
          <Banner
            text={t('ownTimes.resting', {
              city: placeName(ownTimes.place, locale),
            })}
          />
          <RemoveOwnTimes own={ownTimes} />
        </>
      ) : (
        <PlaceField />
      )}
    </Screen>
  );
}
