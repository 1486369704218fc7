import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

type OverlayStore = StoreApi<{ overlays: Map<string, ReactNode> }>;

const OverlayContext = createContext<OverlayStore | null>(null);

/**
 * Renders sheets and dialogs above the navigator. They are not native modals, because iOS cannot
 * present a modal or a picker while another modal is open or closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [store] = useState<OverlayStore>(() => createStore(() => ({ overlays: new Map() })));
  const overlays = [...useStore(store, (state) => state.overlays)];
  return (
    <OverlayContext value={store}>
      <View style={styles.content} aria-hidden={overlays.length > 0}>
        {children}
      </View>
      {overlays.map(([id, overlay], index) => (
        <View key={id} style={StyleSheet.absoluteFill} aria-hidden={index < overlays.length - 1}>
          {overlay}
        </View>
      ))}
    </OverlayContext>
  );
}

function useOverlayStore(): OverlayStore {
  const store = use(OverlayContext);
  if (!store) throw new Error('Overlays require an OverlayHost');
  return store;
}

export function useHasOverlay(): boolean {
  return useStore(useOverlayStore(), (state) => state.overlays.size > 0);
}

/** Renders `children` in the host, where the contexts of the current screen are not available. */
export function Overlay({ children }: { children: ReactNode }) {
  const store = useOverlayStore();
  const id = useId();

  useLayoutEffect(() => {
    store.setState(({ overlays }) => ({ overlays: new Map(overlays).set(id, children) }));
  }, [store, id, children]);

  useLayoutEffect(
    () => () =>
      store.setState(({ overlays }) => ({
        overlays: new Map([...overlays].filter(([key]) => key !== id)),
      })),
    [store, id],
  );

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
