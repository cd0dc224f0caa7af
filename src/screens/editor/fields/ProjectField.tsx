import {useState} from 'react';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {ListSheet} from '../../../components/sheets/ListSheet';
import {NameSheet} from '../../../components/sheets/NameSheet';
import {isJoined} from '../../../domain/access';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useTranslation} from '../../../i18n/useTranslation';
import {nameSchema} from '../../../model/project';
import {useProjects} from '../../../queries/projects';
import {useAppDispatch, useAppSelector} from '../../../queries/useStore';
import {createProject} from '../../../store/projects/projects';
import {selectAccess} from '../../../store/selectors';
import {showToast} from '../../../store/toast/slice';
import {useField, type FieldProps} from '../form/useField';

/** With more projects than this, the rest are in a list. */
const CHIPS = 4;

export function ProjectField({form}: FieldProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const access = useAppSelector(selectAccess);
  const projectId = useField(form, ({draft}) => draft.projectId);
  const savedIn = useField(form, ({state}) =>
    state.isNew ? null : state.opened.projectId,
  );
  const {projects, byId, lockedIds, mayAdd} = useProjects();
  const [sheet, setSheet] = useState<'new' | 'all' | null>(null);
  const home = byId.get(savedIn);
  const bound = home !== undefined && isJoined(home, access);
  const offered = projects.filter(
    ({id, archived}) => id === projectId || (!archived && !bound),
  );
  // A project chosen elsewhere comes first, to be in sight; a tapped one stays put.
  const [order, setOrder] = useState({chosen: projectId, first: projectId});
  if (order.chosen !== projectId) {
    setOrder({chosen: projectId, first: projectId});
  }
  const chips = [
    ...offered.filter(({id}) => id === order.first),
    ...offered.filter(({id}) => id !== order.first),
  ].slice(0, CHIPS);
  const paywall = () => navigation.navigate('Paywall', {feature: 'projects'});

  async function create(name: string) {
    const result = await dispatch(createProject(name));
    if (result === 'limit') {
      paywall();
    } else if (result !== 'failed') {
      form.change({projectId: result.id});
    }
    return result !== 'failed';
  }

  function toggle(id: string) {
    if (bound) {
      dispatch(showToast({text: t('editor.ownerOnly')}));
    } else if (id !== projectId && lockedIds.has(id)) {
      paywall();
    } else {
      const chosen = id === projectId ? null : id;
      setOrder({chosen, first: sheet ? chosen : order.first});
      form.change({projectId: chosen});
    }
  }

  return (
    <>
      <ChipRow key={order.first} scrolls label={t('editor.project')}>
        {chips.map(({id, name, color}) => (
          <Chip
            key={id}
            dot={color}
            icon={bound || lockedIds.has(id) ? 'lock-outline' : undefined}
            label={name}
            selected={id === projectId}
            onPress={() => toggle(id)}
          />
        ))}
        {offered.length > chips.length && (
          <Chip
            icon="dots-horizontal"
            label={t('editor.allProjects')}
            onPress={() => setSheet('all')}
          />
        )}
        {!bound && (
          <Chip
            icon="plus"
            label={t('editor.project')}
            spoken={t('editor.newProject')}
            onPress={mayAdd ? () => setSheet('new') : paywall}
          />
        )}
      </ChipRow>
      {sheet === 'new' && (
        <NameSheet
          title={t('editor.newProject')}
          label={t('editor.projectName')}
          schema={nameSchema}
          onSave={create}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'all' && (
        <ListSheet
          title={t('editor.project')}
          items={offered}
          optionOf={({id, name, color}) => ({
            label: name,
            icon: lockedIds.has(id) ? 'lock-outline' : 'circle',
            iconColor: color,
            chosen: id === projectId,
          })}
          onChoose={({id}) => toggle(id)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
