import { useIsFocused } from '@react-navigation/native';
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
import { Keyboard, StyleSheet, View } from 'react-native';

type Overlays = ReadonlyMap<string, { content: ReactNode; isVisible: boolean }>;

const SetOverlaysContext = createContext<Dispatch<SetStateAction<Overlays>> | null>(null);
const VisibilityContext = createContext(true);

/**
 * Renders each mounted `Overlay` above `children`, and hides what is covered from screen readers.
 * Sheets use this instead of Modal, because iOS cannot present a picker, a share sheet or another modal
 * while a modal is closing.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [overlays, setOverlays] = useState<Overlays>(new Map());
  const topOverlayId = [...overlays].filter(([, overlay]) => overlay.isVisible).at(-1)?.[0];

  return (
    <SetOverlaysContext value={setOverlays}>
      <View style={styles.content} collapsable={false} aria-hidden={topOverlayId !== undefined}>
        {children}
      </View>
      {[...overlays].map(([id, { content, isVisible }]) => (
        <View
          key={id}
          style={isVisible ? StyleSheet.absoluteFill : styles.hidden}
          collapsable={false}
          aria-hidden={id !== topOverlayId}
        >
          <VisibilityContext value={isVisible}>{content}</VisibilityContext>
        </View>
      ))}
    </SetOverlaysContext>
  );
}

/** False inside an overlay that is hidden. */
export function useIsOverlayVisible(): boolean {
  return use(VisibilityContext);
}

/**
 * Renders `children` in the provider, where they see the app's contexts but not the caller's own. While
 * another screen covers the caller's, they are hidden and keep their state.
 */
export function Overlay({ children }: PropsWithChildren): null {
  const setOverlays = use(SetOverlaysContext);
  if (!setOverlays) throw new Error('Overlay requires an OverlayProvider');
  const id = useId();
  const isParentVisible = useIsOverlayVisible();
  const isVisible = useIsFocused() && isParentVisible;

  useLayoutEffect(() => {
    setOverlays((overlays) => new Map(overlays).set(id, { content: children, isVisible }));
  }, [setOverlays, id, children, isVisible]);

  useLayoutEffect(() => {
    // A covered field must not keep receiving input. This runs before any autoFocus in `children`.
    Keyboard.dismiss();
    return () => setOverlays((overlays) => new Map([...overlays].filter(([overlayId]) => overlayId !== id)));
  }, [setOverlays, id]);

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { display: 'none' } });
