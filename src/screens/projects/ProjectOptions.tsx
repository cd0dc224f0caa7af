import {useState} from 'react';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {OptionRow} from '../../components/forms/OptionRow';
import {Sheet} from '../../components/sheets/Sheet';
import {useTranslation} from '../../i18n/useTranslation';
import type {Project} from '../../model/project';
import {ProjectSheet} from './ProjectSheet';

interface ProjectOptionsProps {
  project: Project;
  mayRename: boolean;
  onArchive(archived: boolean): void;
  onDelete(): void;
  onClose(): void;
}

export function ProjectOptions({
  project,
  mayRename,
  onArchive,
  onDelete,
  onClose,
}: ProjectOptionsProps) {
  const {t} = useTranslation();
  const [step, setStep] = useState<'menu' | 'edit' | 'delete'>('menu');
  const {name, archived, shared} = project;

  if (step === 'edit') {
    return <ProjectSheet project={project} onClose={onClose} />;
  }
  if (step === 'delete') {
    return (
      <ConfirmSheet
        danger
        title={t('naming.deleteQuestion', {name})}
        text={t(shared ? 'projects.deleteShared' : 'projects.deleteText')}
        confirmLabel={t('projects.delete')}
        onConfirm={onDelete}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      {mayRename && (
        <OptionRow
          icon="pencil-outline"
          label={t('projects.rename')}
          onPress={() => setStep('edit')}
        />
      )}
      <OptionRow
        icon={archived ? 'archive-arrow-up-outline' : 'archive-outline'}
        label={t(archived ? 'projects.unarchive' : 'projects.archive')}
        detail={archived ? undefined : t('projects.archiveHint')}
        onPress={() => {
          onClose();
          onArchive(!archived);
        }}
      />
      <OptionRow
        danger
        icon="trash-can-outline"
        label={t('projects.delete')}
        onPress={() => setStep('delete')}
      />
    </Sheet>
  );
}
