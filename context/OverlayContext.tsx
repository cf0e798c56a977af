import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

type Overlays = ReadonlyMap<string, ReactNode>;

const SetOverlaysContext = createContext<Dispatch<SetStateAction<Overlays>> | null>(null);

/**
 * Renders each mounted `Overlay` above `children`, and hides what is covered from screen readers.
 * Sheets use this instead of Modal, because iOS cannot present a picker, a share sheet or another modal
 * while a modal is closing.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [overlays, setOverlays] = useState<Overlays>(new Map());

  return (
    <SetOverlaysContext value={setOverlays}>
      <View style={styles.content} collapsable={false} aria-hidden={overlays.size > 0}>
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
        >
          {content}
        </View>
      ))}
    </SetOverlaysContext>
  );
}

/** Renders `children` in the provider, where they see the app's contexts but not the caller's own. */
export function Overlay({ children }: PropsWithChildren): null {
  const setOverlays = use(SetOverlaysContext);
  if (!setOverlays) throw new Error('Overlay requires an OverlayProvider');
  const id = useId();

  useLayoutEffect(() => {
    setOverlays((overlays) => new Map(overlays).set(id, children));
  }, [setOverlays, id, children]);

  useLayoutEffect(() => {
    return () => setOverlays((overlays) => new Map([...overlays].filter(([overlayId]) => overlayId !== id)));
  }, [setOverlays, id]);

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
