import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

interface SheetLayer {
  id: number;
  content: ReactNode;
  /** False during the exit animation. */
  isOpen: boolean;
  close: () => void;
  unmount: () => void;
  setHasUnsavedChanges: (hasUnsavedChanges: boolean) => void;
}

interface OpenSheet {
  hasUnsavedChanges: boolean;
  close: () => void;
}

interface SheetHost {
  /** Opens a sheet over any that are open. Resolves when it closes. */
  showSheet(renderContent: (close: () => void) => ReactNode): Promise<void>;
  listOpenSheets(): OpenSheet[];
}

type LayersUpdater = (update: (layers: SheetLayer[]) => SheetLayer[]) => void;

function createSheetHost(updateLayers: LayersUpdater): SheetHost {
  const openSheets = new Map<number, OpenSheet>();
  let nextId = 0;

  return {
    showSheet: renderContent =>
      new Promise(resolve => {
        const id = nextId++;
        const unmount = () =>
          updateLayers(layers => layers.filter(layer => layer.id !== id));
        const close = () => {
          if (openSheets.delete(id)) {
            Keyboard.dismiss();
            updateLayers(layers =>
              layers.map(layer =>
                layer.id === id ? { ...layer, isOpen: false } : layer,
              ),
            );
            resolve();
          }
        };
        const sheet: OpenSheet = { hasUnsavedChanges: false, close };
        const setHasUnsavedChanges = (hasUnsavedChanges: boolean) => {
          sheet.hasUnsavedChanges = hasUnsavedChanges;
        };
        const content = renderContent(close);

        openSheets.set(id, sheet);
        Keyboard.dismiss();
        updateLayers(layers => [
          ...layers,
          { id, content, isOpen: true, close, unmount, setHasUnsavedChanges },
        ]);
      }),
    listOpenSheets: () => [...openSheets.values()],
  };
}

const SheetHostContext = createContext<SheetHost | null>(null);
const SheetLayerContext = createContext<SheetLayer | null>(null);

/**
 * Draws sheets as views over its children. They are not native modals, because iOS cannot present
 * a second modal or a system picker while one is being dismissed.
 */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<SheetLayer[]>([]);
  const host = useMemo(() => createSheetHost(setLayers), []);
  const topLayer = layers.filter(layer => layer.isOpen).at(-1);

  return (
    <SheetHostContext value={host}>
      <View
        collapsable={false}
        aria-hidden={topLayer !== undefined}
        style={styles.content}
      >
        {children}
      </View>
      {layers.map(layer => (
        <View
          key={layer.id}
          collapsable={false}
          aria-hidden={layer !== topLayer}
          style={[StyleSheet.absoluteFill, styles.layer]}
        >
          <SheetLayerContext value={layer}>{layer.content}</SheetLayerContext>
        </View>
      ))}
    </SheetHostContext>
  );
}

export function useSheetHost(): SheetHost {
  const host = useContext(SheetHostContext);
  if (!host) {
    throw new Error('useSheets must be called inside a SheetProvider');
  }
  return host;
}

export function useSheetLayer(): SheetLayer {
  const layer = useContext(SheetLayerContext);
  if (!layer) {
    throw new Error('A Sheet must be rendered through showSheet');
  }
  return layer;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
});
