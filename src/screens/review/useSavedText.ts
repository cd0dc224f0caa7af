import {useState} from 'react';
import {keepBoth} from '../../domain/mergeText';
import type {IsoDate} from '../../model/basics';
import {useAppDispatch} from '../../queries/useStore';
import {latestOnly} from '../../services/latestOnly';
import {saveReviewText, type ReviewField} from '../../store/review/dayReview';

interface Typing {
  text: string;
  state: 'saving' | 'saved' | 'failed';
}

/** Saves each text in turn, and passes on what another device added meanwhile. */
function createSaver(
  store: (text: string, seen: string) => Promise<string | null>,
  show: (typing: Typing) => void,
) {
  let [latest, seen] = ['', ''];
  const save = latestOnly(async () => {
    const sent = latest;
    const stored = await store(sent, seen);
    const typedOn = latest !== sent;
    if (stored !== null) {
      seen = stored;
      if (stored !== sent) {
        latest = typedOn ? keepBoth(latest, stored) : stored;
      }
    }
    const state = stored === null ? 'failed' : 'saved';
    show({text: latest, state: typedOn ? 'saving' : state});
  });
  /** `shown` is the stored text that was typed over, if the field showed that. */
  return (text: string, shown?: string) => {
    [latest, seen] = [text, shown ?? seen];
    show({text, state: 'saving'});
    save();
  };
}

/** A review's text: what is being typed, or else what is stored. */
export function useSavedText(
  date: IsoDate,
  field: ReviewField,
  stored: string | undefined,
) {
  const dispatch = useAppDispatch();
  const [typing, setTyping] = useState<Typing | null>(null);
  const [save] = useState(() =>
    createSaver(
      (text, seen) => dispatch(saveReviewText(date, field, text, seen)),
      setTyping,
    ),
  );
  // From here on, another device's edit shows.
  if (typing?.state === 'saved' && typing.text === stored) {
    setTyping(null);
  }
  return {
    text: typing?.text ?? stored ?? '',
    failed: typing?.state === 'failed',
    type: (text: string) => save(text, typing ? undefined : stored),
  };
}
