import {useEffect, useState, type ReactNode} from 'react';
import {Banner} from '../../components/basics/Banner';
import {EmptyState} from '../../components/layout/EmptyState';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {
  useAppNavigation,
  type EditorParams,
  type ScreenProps,
} from '../../hooks/useAppNavigation';
import {useTranslation} from '../../i18n/useTranslation';
import {useTaskToEdit, type Found} from '../../queries/editor';
import {useProjects} from '../../queries/projects';
import {useAppSelector, useAppStore} from '../../queries/useStore';
import {openForm} from './form/openForm';
import {TaskForm} from './TaskForm';

interface EditorProps {
  params: EditorParams;
}

function WithoutForm({params, children}: EditorProps & {children: ReactNode}) {
  const {t} = useTranslation();
  return (
    <Screen title={t(params.taskId ? 'editor.editTitle' : 'editor.newTitle')}>
      {children}
    </Screen>
  );
}

function Editor({params, found}: EditorProps & {found: Found | null}) {
  const {t} = useTranslation();
  const store = useAppStore();
  const projects = useProjects().projects.filter(each => !each.archived);
  const [opening] = useState(() => openForm(store, params, found, projects));
  useEffect(() => opening?.form.offerProjects(projects), [opening, projects]);
  return opening ? (
    <TaskForm {...opening} />
  ) : (
    <WithoutForm params={params}>
      <EmptyState icon="file-hidden" title={t('task.gone')} />
    </WithoutForm>
  );
}

function EditorOfTask({params, id}: EditorProps & {id: string}) {
  const live = useTaskToEdit(id);
  return live.data === undefined ? (
    <WithoutForm params={params}>
      <Pending live={live} />
    </WithoutForm>
  ) : (
    <Editor params={params} found={live.data} />
  );
}

const NO_PARAMS = {};

export function TaskEditorScreen({route}: ScreenProps<'TaskEditor'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasPlace = useAppSelector(state => state.settings.place !== null);
  const params: EditorParams = route.params ?? NO_PARAMS;
  const id = params.taskId ?? params.copyOf;
  const key = JSON.stringify(params);

  if (!hasPlace) {
    return (
      <WithoutForm params={params}>
        <Banner
          text={t('today.setupBanner')}
          action={{
            label: t('today.noPlace'),
            onPress: () => navigation.navigate('TimesSetup'),
          }}
        />
      </WithoutForm>
    );
  }
  return id ? (
    <EditorOfTask key={key} params={params} id={id} />
  ) : (
    <Editor key={key} params={params} found={null} />
  );
}
