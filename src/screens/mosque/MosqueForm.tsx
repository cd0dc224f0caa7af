import {useState} from 'react';
import {Button} from '../../components/basics/Button';
import {Labelled} from '../../components/forms/Labelled';
import {ListRow} from '../../components/lists/ListRow';
import {TextField} from '../../components/forms/TextField';
import type {Site} from '../../domain/timetable/cells';
import {useTranslation} from '../../i18n/useTranslation';
import {useServices} from '../../queries/useStore';
import {mosqueDraftSchema} from '../../model/api/mosques';
import {mosqueSchema, type Mosque} from '../../model/mosque';
import {PlaceChooser} from '../setup/PlaceChooser';
import {FailureBanner} from './RequestState';
import {useSending} from '../../hooks/useRequest';

interface MosqueFormProps {
  /** Without one, the form creates a mosque. */
  mosque?: Mosque;
  onSaved(mosque: Mosque): void;
}

export function MosqueForm({mosque, onSaved}: MosqueFormProps) {
  const {t} = useTranslation();
  const {api} = useServices();
  const {busy, failure, send} = useSending();
  const [name, setName] = useState(mosque?.name ?? '');
  const [city, setCity] = useState(mosque?.city ?? '');
  const [site, setSite] = useState<Site | undefined>(mosque);
  const [moving, setMoving] = useState(false);
  const [checked, setChecked] = useState(false);

  const parsed = mosqueDraftSchema.safeParse({...site, name, city});
  const errorFor = (field: 'name' | 'city' | 'lat') =>
    checked && parsed.error?.issues.some(issue => issue.path[0] === field)
      ? t(`mosqueAdmin.missing.${field}`)
      : null;

  function save() {
    setChecked(true);
    const body = parsed.data;
    if (body) {
      send(async () =>
        onSaved(
          await (mosque
            ? api.updateMosque({params: {id: mosque.id}, body})
            : api.createMosque({body})),
        ),
      );
    }
  }

  return (
    <>
      <TextField
        label={t('mosqueAdmin.name')}
        value={name}
        onChangeText={setName}
        maxLength={mosqueSchema.shape.name.maxLength ?? undefined}
        error={errorFor('name')}
      />
      <Labelled
        label={t('mosqueAdmin.site')}
        hint={t('mosqueAdmin.siteHint')}
        error={errorFor('lat')}>
        {site && !moving ? (
          <ListRow
            icon="map-marker"
            title={`${site.lat.toFixed(3)}°, ${site.lng.toFixed(3)}°`}
            detail={site.timeZone}
            onPress={() => setMoving(true)}
          />
        ) : (
          <PlaceChooser
            onChoose={place => {
              setSite(place);
              setCity(place.cityLabel);
              setMoving(false);
            }}
          />
        )}
      </Labelled>
      {site && !moving && (
        <TextField
          label={t('mosqueAdmin.city')}
          value={city}
          onChangeText={setCity}
          maxLength={mosqueSchema.shape.city.maxLength ?? undefined}
          error={errorFor('city')}
        />
      )}
      <FailureBanner failure={failure} />
      <Button
        label={t(mosque ? 'common.save' : 'mosqueAdmin.create')}
        busy={busy}
        onPress={save}
      />
    </>
  );
}
