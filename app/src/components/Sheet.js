import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';
import { create } from 'zustand';
import { navigationRef } from '../utils/navigation';
import { UnderCover } from './Covered';

/** `sheets` is null until the first one opens. */
const useOpen = create(() => ({ sheets: null }));

const show = (id, props) =>
  useOpen.setState(({ sheets }) => ({ sheets: { ...sheets, [id]: props } }));

function hide(id) {
  const { [id]: hidden, ...sheets } = useOpen.getState().sheets;
  useOpen.setState({ sheets });
}

function Shown(props) {
  const id = useId();
  useLayoutEffect(() => show(id, props), [id, props]);
  useLayoutEffect(() => () => hide(id), [id]);
  return null;
}

const onNavigation = listener => navigationRef.addListener('state', listener);

// A sheet lies above every screen, so it must step aside for the lock, and when a link or a
// notification opens another screen.
function useIsCovered() {
  const navigation = useContext(NavigationContext);
  const isBeneathAnother = useSyncExternalStore(
    onNavigation,
    () => navigation?.isFocused() === false,
  );
  return useContext(UnderCover) || isBeneathAnother;
}

/** As tall as its content, which scrolls once it fills the screen. `onClose` must turn `visible` off. */
export function Sheet({ visible, ...props }) {
  const isCovered = useIsCovered();
  return visible && !isCovered ? <Shown {...props} /> : null;
}

/** Draws the open sheets. Their library starts Reanimated, so it is loaded only for the first. */
export function SheetHost() {
  const { sheets } = useOpen();
  if (!sheets) {
    return null;
  }
  const { SheetLayer } = require('./SheetLayer');
  return <SheetLayer sheets={sheets} />;
}
