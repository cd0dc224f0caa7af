import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/basics/AppText';
import {OptionRow} from '../../components/forms/OptionRow';
import {Sheet} from '../../components/sheets/Sheet';
import {TextField} from '../../components/forms/TextField';
import {distanceKm} from '../../domain/places/distance';
import {useServices} from '../../queries/useStore';
import type {Mosque} from '../../model/mosque';
import type {Place} from '../../model/settings';
import {RequestState} from './RequestState';
import {useMosqueDetail} from './useMosqueDetail';
import {useRequest} from '../../hooks/useRequest';

interface MosqueSearchSheetProps {
  place: Place;
  onChoose(mosque: Mosque): void;
  onClose(): void;
}

const TYPING_PAUSE = 250;

/** Starts with the user's city. Distances are worked out on the device. */
export function MosqueSearchSheet({
  place,
  onChoose,
  onClose,
}: MosqueSearchSheetProps) {
  const {t} = useTranslation();
  const {api} = useServices();
  const detailOf = useMosqueDetail();
  const [typed, setTyped] = useState('');
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed.trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  const q = settled || place.cityLabel;
  const answer = useRequest(
    useCallback(() => api.searchMosques({query: {q}}), [api, q]),
  );
  const found = answer.data
    ?.map(mosque => ({mosque, km: distanceKm(mosque, place)}))
    .sort((a, b) => a.km - b.km);

  return (
    <Sheet title={t('mosque.find')} onClose={onClose}>
      <TextField
        label={t('mosque.searchLabel')}
        placeholder={place.cityLabel}
        value={typed}
        onChangeText={setTyped}
        maxLength={120}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <RequestState answer={answer} />
      {found?.map(({mosque, km}) => (
        <OptionRow
          key={mosque.id}
          icon="mosque"
          label={mosque.name}
          detail={`${detailOf(mosque)} · ${Math.ceil(km) || 1}\u00a0km`}
          onPress={() => {
            onClose();
            onChoose(mosque);
          }}
        />
      ))}
      {found?.length === 0 && (
        <AppText variant="label" tone="muted" aria-live="polite">
          {t('mosque.noneFound', {query: q})}
        </AppText>
      )}
    </Sheet>
  );
}
