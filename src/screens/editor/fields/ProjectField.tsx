import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../../components/forms/Chip';
import {NameSheet} from '../../../components/sheets/NameSheet';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useProjects} from '../../../queries/projects';
import {useAppDispatch} from '../../../queries/useStore';
import {nameSchema} from '../../../model/project';
import {createProject} from '../../../store/projects/projects';
import type {ChangeFields} from '../useEditorState';

interface ProjectFieldProps {
  projectId: string | null;
  onChange: ChangeFields;
}

export const ProjectField = memo(function Projects({
  projectId,
  onChange,
}: ProjectFieldProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {projects, lockedIds, mayAdd} = useProjects();
  const [creating, setCreating] = useState(false);
  const paywall = () => navigation.navigate('Paywall', {feature: 'projects'});

  async function create(name: string) {
    const result = await dispatch(createProject(name));
    if (result === 'limit') {
      paywall();
    } else if (result !== 'failed') {
      onChange({projectId: result.id});
    }
    return result !== 'failed';
  }

  function toggle(id: string) {
    if (id !== projectId && lockedIds.has(id)) {
      paywall();
    } else {
      onChange({projectId: id === projectId ? null : id});
    }
  }

  return (
    <>
      <ChipRow label={t('editor.project')}>
        {projects
          .filter(project => !project.archived || project.id === projectId)
          .map(({id, name, color}) => (
            <Chip
              key={id}
              dot={color}
              icon={lockedIds.has(id) ? 'lock-outline' : undefined}
              label={name}
              selected={id === projectId}
              onPress={() => toggle(id)}
            />
          ))}
        <Chip
          icon="plus"
          label={t('editor.newProject')}
          onPress={mayAdd ? () => setCreating(true) : paywall}
        />
      </ChipRow>
      {creating && (
        <NameSheet
          title={t('editor.newProject')}
          label={t('editor.projectName')}
          schema={nameSchema}
          onSave={create}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  );
});
