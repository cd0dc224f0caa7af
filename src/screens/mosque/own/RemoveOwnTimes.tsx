import {useState} from 'react';
import {Button} from '../../../components/basics/Button';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useTranslation} from '../../../i18n/useTranslation';
import type {OwnTimes} from '../../../model/ownTimes';
import {useAppDispatch} from '../../../queries/useStore';
import {removeOwnTimes} from '../../../store/mosque/ownTimes';

export function RemoveOwnTimes({own}: {own: OwnTimes}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        look="danger"
        label={t('ownTimes.remove')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          danger
          title={t('ownTimes.remove')}
          text={t('ownTimes.removeText')}
          confirmLabel={t('mosque.remove')}
          onConfirm={() => dispatch(removeOwnTimes(own))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
