import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/basics/Banner';
import {EmptyState} from '../../components/layout/EmptyState';
import {Pending} from '../../components/layout/Pending';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation, type ScreenProps} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../queries/useStore';
import {selectPlanContext} from '../../store/selectors';
import {TaskForm} from './TaskForm';
import {useOpening} from './useOpening';

export function TaskEditorScreen({
  route: {params = {}},
}: ScreenProps<'TaskEditor'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const context = useAppSelector(selectPlanContext);
  const {opening, live} = useOpening(params);

  if (context && opening) {
    return (
      <TaskForm key={opening.state.id} opening={opening} context={context} />
    );
  }
  return (
    <Screen title={t(params.taskId ? 'editor.editTitle' : 'editor.newTitle')}>
      {!context && (
        <Banner
          text={t('today.setupBanner')}
          action={{
            label: t('today.noPlace'),
            onPress: () => navigation.navigate('TimesSetup'),
          }}
        />
      )}
      {context && opening === undefined && <Pending live={live} />}
      {context && opening === null && (
        <EmptyState icon="file-hidden" title={t('task.gone')} />
      )}
    </Screen>
  );
}
