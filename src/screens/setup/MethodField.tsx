import {useState} from 'react';
import {ChoiceSheet} from '../../components/sheets/ChoiceSheet';
import {ListRow} from '../../components/lists/ListRow';
import {MAKKAH_ISHA_MIN, METHOD_ANGLES} from '../../domain/prayer/calculate';
import {useTranslation} from '../../i18n/useTranslation';
import {
  useAppDispatch,
  useAppSelector,
  useFormat,
} from '../../queries/useStore';
import {METHODS, type Method} from '../../model/settings';
import {updateSettings} from '../../store/settings/settings';

export function MethodField() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const current = useAppSelector(state => state.settings.method);
  const [open, setOpen] = useState(false);

  function describe(value: Method) {
    const {fajr, isha} = METHOD_ANGLES[value];
    const detail =
      isha === null
        ? t('setup.angleAndInterval', {
            fajr: format.number(fajr),
            minutes: MAKKAH_ISHA_MIN,
          })
        : t('setup.angles', {
            fajr: format.number(fajr),
            isha: format.number(isha),
          });
    return {value, label: t(`setup.methods.${value}`), detail};
  }

  return (
    <>
      <ListRow
        icon="angle-acute"
        title={t('setup.method')}
        detail={t(`setup.methods.${current}`)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={t('setup.method')}
          options={METHODS.map(describe)}
          value={current}
          onChoose={method => dispatch(updateSettings({method}))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
