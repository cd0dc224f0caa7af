import {useCallback, useEffect, useState} from 'react';
import {AppText} from '../../components/basics/AppText';
import {Button} from '../../components/basics/Button';
import {OptionRow} from '../../components/forms/OptionRow';
import {TextField} from '../../components/forms/TextField';
import {Sheet} from '../../components/sheets/Sheet';
import {distanceKm} from '../../domain/places/distance';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useRequest} from '../../hooks/useRequest';
import {useTranslation} from '../../i18n/useTranslation';
import type {Mosque} from '../../model/mosque';
import type {Place} from '../../model/settings';
import {useServices} from '../../queries/useStore';
import {RequestState} from './RequestState';
import {useMosqueDetail} from './useMosqueDetail';

interface MosqueSearchSheetProps {
  place: Place;
  onChoose(mosque: Mosque): void;
  onClose(): void;
}

const TYPING_PAUSE = 250;

/** Only what is typed is sent. Distances are worked out on the device. */
export function MosqueSearchSheet({
  place,
  onChoose,
  onClose,
}: MosqueSearchSheetProps) {
  const {t} = useTranslation();
  const {api} = useServices();
  const navigation = useAppNavigation();
  const detailOf = useMosqueDetail();
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed.trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  const answer = useRequest(
    useCallback(
      async () => (q ? api.searchMosques({query: {q}}) : []),
      [api, q],
    ),
  );
  const found = answer.data
    ?.map(mosque => ({mosque, km: distanceKm(mosque, place)}))
    .sort((a, b) => a.km - b.km);

  return (
    <Sheet title={t('mosque.find')} onClose={onClose}>
      <TextField
        label={t('mosque.searchLabel')}
        hint={q ? undefined : t('mosque.searchHint')}
        value={typed}
        onChangeText={setTyped}
        maxLength={120}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {q ? <RequestState answer={answer} /> : null}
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
      {q && found?.length === 0 ? (
        <AppText variant="label" tone="muted" aria-live="polite">
          {t('mosque.noneFound', {query: q})}
        </AppText>
      ) : null}
      {q && (found || answer.failure) ? (
        <Button
          look={found?.length ? 'plain' : 'filled'}
          label={t('ownTimes.open')}
          onPress={() => {
            onClose();
            navigation.navigate('OwnTimes');
          }}
        />
      ) : null}
    </Sheet>
  );
}
