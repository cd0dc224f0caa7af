import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TapShield} from '../basics/TapShield';
import {CoveredContext, SheetsContext, type ShownSheet} from './sheetContext';
import {SheetLayer} from './SheetLayer';

interface SheetHostProps {
  children: ReactNode;
}

type Layer = ShownSheet & {id: string; closing: boolean};

/**
 * Draws every open sheet over the app, the newest on top. They are plain views
 * and not Modals, since iOS drops a Modal that opens beside another, and
 * freezes when two close together.
 */
export function SheetHost({children}: SheetHostProps) {
  const [layers, setLayers] = useState<Layer[]>([]);
  const [sheets] = useState(() => ({
    show(id: string, sheet: ShownSheet) {
      const layer = {...sheet, id, closing: false};
      setLayers(all =>
        all.some(each => each.id === id)
          ? all.map(each => (each.id === id ? layer : each))
          : [...all, layer],
      );
    },
    close(id: string) {
      setLayers(all =>
        all.map(each => (each.id === id ? {...each, closing: true} : each)),
      );
    },
  }));
  const remove = (id: string) =>
    setLayers(all => all.filter(each => each.id !== id));
  const top = layers.filter(each => !each.closing && !each.hidden).at(-1);
  const covered = top !== undefined;

  return (
    <SheetsContext value={sheets}>
      <View aria-hidden={covered} collapsable={false} style={styles.app}>
        <CoveredContext value={covered}>{children}</CoveredContext>
      </View>
      {layers.map(layer => (
        <SheetLayer
          key={layer.id}
          {...layer}
          onTop={layer === top}
          onGone={remove}
        />
      ))}
      <TapShield />
    </SheetsContext>
  );
}

const styles = StyleSheet.create({app: {flex: 1}});
