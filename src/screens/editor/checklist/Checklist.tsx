import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {Banner} from '../../../components/basics/Banner';
import {useTranslation} from '../../../i18n/useTranslation';
import {useServices} from '../../../queries/useStore';
import {useField, type FieldProps} from '../form/useField';
import {ChecklistRows} from './ChecklistRows';
import {itemActions, type Removed} from './itemActions';
import {NextItemField} from './NextItemField';
import type {ScrollPosition} from './scrollPosition';

interface ChecklistProps extends FieldProps {
  scroll: ScrollPosition;
}

/** About where the list starts, until that is measured. */
const USUAL_TOP = 620;

export function Checklist({form, scroll}: ChecklistProps) {
  const {t} = useTranslation();
  const {newId} = useServices();
  const total = useField(form, ({draft}) => draft.checklist.length);
  const done = useField(
    form,
    ({draft}) => draft.checklist.filter(item => item.done).length,
  );
  const [top, setTop] = useState(USUAL_TOP);
  const view = useRef<View>(null);
  const [addedId, setAddedId] = useState<string | null>(null);
  const [removed, setRemoved] = useState<Removed | null>(null);
  const actions = itemActions(form, {
    newId,
    onRemoved: setRemoved,
    onAdded(id) {
      setAddedId(id);
      if (id === null) {
        form.focus('nextItem');
      }
    },
  });

  const measure = () =>
    view.current?.measureInWindow((_x, y) =>
      setTop(Math.round(scroll.get() + y)),
    );

  return (
    <View
      ref={view}
      role="group"
      aria-label={t('checklist.title')}
      onLayout={measure}>
      <AppText variant="label" tone="label">
        {total > 0
          ? t('checklist.progress', {done, total})
          : t('checklist.title')}
      </AppText>
      <View style={styles.rows}>
        {total > 0 && (
          <ChecklistRows
            form={form}
            actions={actions}
            scroll={scroll}
            top={top}
            addedId={addedId}
            onScrolled={measure}
          />
        )}
        <NextItemField form={form} onType={actions.typeNext} />
      </View>
      {removed && (
        <Banner
          text={t('checklist.removed', {text: removed.item.text})}
          action={{
            label: t('common.undo'),
            onPress: () => actions.restore(removed),
          }}
        />
      )}
    </View>
  );
}

// The ticks line up with the form's edge, though their targets are wider.
const styles = StyleSheet.create({rows: {marginHorizontal: -10}});
