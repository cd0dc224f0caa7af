import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {Sheet} from '../../components/sheets/Sheet';
import {TextField} from '../../components/forms/TextField';
import {readCoordinate} from '../../domain/places/coordinates';
import {useTranslation} from '../../i18n/useTranslation';
import {timeZoneSchema} from '../../model/basics';
import {NAME_LIMIT} from '../../model/project';
import type {Place} from '../../model/settings';

interface CoordinatesSheetProps {
  name: string;
  /** Without the city list, no zone can be taken from it. */
  needsZone: boolean;
  onChoose(point: Pick<Place, 'lat' | 'lng'> & Partial<Place>): void;
  onClose(): void;
}

export function CoordinatesSheet({
  name,
  needsZone,
  onChoose,
  onClose,
}: CoordinatesSheetProps) {
  const {t} = useTranslation();
  const [form, setForm] = useState({
    name: name.slice(0, NAME_LIMIT),
    lat: '',
    lng: '',
    zone: '',
  });
  const [checked, setChecked] = useState(false);
  const [lat, lng] = [
    readCoordinate(form.lat, 'lat'),
    readCoordinate(form.lng, 'lng'),
  ];
  const [cityLabel, timeZone] = [form.name.trim(), form.zone.trim()];
  const zoneValid = timeZone
    ? timeZoneSchema.safeParse(timeZone).success
    : !needsZone;

  function submit() {
    setChecked(true);
    if (lat !== null && lng !== null && zoneValid) {
      onClose();
      onChoose({
        lat,
        lng,
        ...(cityLabel && {cityLabel}),
        ...(timeZone && {timeZone}),
      });
    }
  }

  const field = (key: keyof typeof form) => ({
    value: form[key],
    onChangeText: (text: string) => setForm({...form, [key]: text}),
    onSubmitEditing: submit,
    autoCorrect: false,
  });

  return (
    <Sheet title={t('setup.typeCoordinates')} onClose={onClose}>
      <TextField
        {...field('lat')}
        label={t('setup.lat')}
        keyboardType="numbers-and-punctuation"
        error={checked && lat === null ? t('setup.latError') : null}
      />
      <TextField
        {...field('lng')}
        label={t('setup.lng')}
        keyboardType="numbers-and-punctuation"
        error={checked && lng === null ? t('setup.lngError') : null}
      />
      <TextField
        {...field('name')}
        label={t('setup.placeName')}
        maxLength={NAME_LIMIT}
      />
      <TextField
        {...field('zone')}
        label={t('setup.zone')}
        hint={needsZone ? undefined : t('setup.zoneHint')}
        error={checked && !zoneValid ? t('setup.zoneError') : null}
      />
      <Button label={t('setup.useCoordinates')} onPress={submit} />
    </Sheet>
  );
}
