import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/basics/AppText';
import {List} from '../../../components/lists/List';
import {Sheet} from '../../../components/sheets/Sheet';
import type {Report} from '../../../domain/insights/report';
import {space} from '../../../theme';

export interface DetailSheetProps {
  report: Report;
  onClose(): void;
}

interface LineSheetProps<T> {
  title: string;
  subtitle?: string;
  /** What the lines add up to. It has the figure that was tapped. */
  summary: string;
  /** Stands between the summary and the lines. */
  children?: ReactNode;
  items: readonly T[];
  keyOf(item: T): string;
  renderItem(item: T): ReactNode;
  footer?: ReactNode;
  onClose(): void;
}

const LINE_HEIGHT = 57;

/** The lines behind a figure. */
export function LineSheet<T>({
  summary,
  children,
  items,
  keyOf,
  renderItem,
  ...sheet
}: LineSheetProps<T>) {
  return (
    <Sheet {...sheet} scrolls={false}>
      <List
        fit
        items={items}
        keyOf={keyOf}
        renderItem={renderItem}
        rowHeight={LINE_HEIGHT}
        header={
          <View style={styles.header}>
            <AppText role="status" variant="strong" tone="heading">
              {summary}
            </AppText>
            {children}
          </View>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {gap: space.sm, paddingBottom: space.xs},
});
