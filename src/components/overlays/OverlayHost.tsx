import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/src/hooks/useRequiredContext';

import { DoubleTapGuard } from '../DoubleTapGuard';

/** Shows the element that `render` returns until it calls `close`, and resolves with that result. */
type OverlayPresenter = <Result>(
  render: (close: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

interface Overlay {
  id: number;
  element: ReactNode;
  dismiss: () => void;
}

interface OverlayControls {
  presentOverlay: OverlayPresenter;
  dismissOverlay: () => void;
}

const OverlayContext = createContext<OverlayControls | null>(null);

/** The overlay renders at the root, outside the open project's contexts, so pass it props. */
export function useOverlayPresenter(): OverlayPresenter {
  return useRequiredContext(OverlayContext, 'OverlayContext').presentOverlay;
}

/** Cancels the open overlay whenever `screenKey` changes, so that none outlives its screen. */
export function useOverlayDismissal(screenKey: string): void {
  const { dismissOverlay } = useRequiredContext(OverlayContext, 'OverlayContext');
  useEffect(() => dismissOverlay, [dismissOverlay, screenKey]);
}

/** Draws one menu or dialog at a time in the React tree, since an extension has no key window. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const latestOverlay = useRef<Overlay | null>(null);

  const presentOverlay = useCallback<OverlayPresenter>(
    (render) =>
      new Promise((resolve) => {
        const id = (latestOverlay.current?.id ?? 0) + 1;
        const close: typeof resolve = (result) => {
          setOverlay((current) => (current?.id === id ? null : current));
          resolve(result);
        };
        Keyboard.dismiss();
        latestOverlay.current?.dismiss();
        latestOverlay.current = { id, element: render(close), dismiss: () => close(null) };
        setOverlay(latestOverlay.current);
      }),
    [],
  );

  const controls = useMemo(
    () => ({ presentOverlay, dismissOverlay: () => latestOverlay.current?.dismiss() }),
    [presentOverlay],
  );

  return (
    <OverlayContext value={controls}>
      <View style={styles.content} aria-hidden={overlay !== null}>
        {children}
      </View>
      {overlay && (
        <View
          key={overlay.id}
          style={StyleSheet.absoluteFill}
          onAccessibilityEscape={overlay.dismiss}
        >
          {overlay.element}
        </View>
      )}
      <DoubleTapGuard contentKey={overlay?.id} />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
