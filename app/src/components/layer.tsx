import {
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { catchBrowserBack } from '../services/browser-history';
import { useLayerFocus } from './layer-focus';
import { openLayers, type OpenLayer } from './open-layers';
import { guardLastTap } from './tap-guard';

/**
 * Covers the whole app for as long as it is rendered. However layers nest or swap, there is one Modal
 * at a time: on iOS, two that come or go together can leave a sheet behind that swallows every touch.
 *
 * The platform's Modal, unlike Paper's, keeps the keyboard focus inside, closes on Escape and leaves
 * its children in their screen's context.
 */
export function Layer(props: Omit<OpenLayer, 'id'>): ReactElement | null {
  const id = useId();
  const isHost = useSyncExternalStore(openLayers.onChange, () => openLayers.hostId() === id);

  useLayoutEffect(() => openLayers.put({ ...props, id }));
  useLayoutEffect(() => {
    guardLastTap();
    return () => {
      openLayers.remove(id);
      guardLastTap();
    };
  }, [id]);

  return isHost ? <LayerStack>{props.children}</LayerStack> : null;
}

/** The host's content comes as children, so that a keystroke reaches it in the same render. */
function LayerStack({ children }: { children: ReactNode }): ReactElement {
  const layers = useSyncExternalStore(openLayers.onChange, openLayers.all);
  useEffect(() => catchBrowserBack(openLayers.closeFront), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={layers.at(-1)?.label}
      onRequestClose={openLayers.closeFront}
    >
      {layers.map((layer, depth) => (
        <Sheet key={layer.id} covered={depth < layers.length - 1}>
          {depth === 0 ? children : layer.children}
        </Sheet>
      ))}
    </Modal>
  );
}

function Sheet({ covered, children }: { covered: boolean; children: ReactNode }): ReactElement {
  const sheet = useRef<View>(null);
  useLayerFocus(sheet, covered);
  return (
    <View ref={sheet} aria-hidden={covered} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
