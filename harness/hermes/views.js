// Runs inside Hermes: Fabric, as a plain tree with no layout.

const { phone } = globalThis;
let roots = [];

const clone = (node, { props, children }) => ({
  ...node,
  props: { ...node.props, ...props },
  children: children ?? [...node.children],
});

Object.assign(globalThis, {
  __nativeComponentRegistry__hasComponent: () => true,
  // iOS lists its classic view managers at the start, and Android is asked for each.
  RN$LegacyInterop_UIManager_getConstants: () => ({
    BVLinearGradient: {},
    CameraView: {},
    RCTVideo: {},
  }),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
  RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
});

globalThis.nativeFabricUIManager = phone.otherwiseInert({
  createNode: (_tag, type, _root, props, fiber) => ({
    type,
    props: props ?? {},
    fiber,
    children: [],
  }),
  cloneNodeWithNewProps: (node, props) => clone(node, { props }),
  cloneNodeWithNewChildren: node => clone(node, { children: [] }),
  cloneNodeWithNewChildrenAndProps: (node, props) =>
    clone(node, { props, children: [] }),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set, child) => set.push(child),
  completeRoot(_root, set) {
    roots = set;
  },
});

const allUnder = nodes =>
  nodes.flatMap(node => [node, ...allUnder(node.children)]);

phone.texts = () =>
  allUnder(roots)
    .filter(({ type }) => type === 'RCTRawText')
    .map(({ props }) => props.text);

/** Calls that handler of the topmost view with that label. */
phone.fire = (label, handler, nativeEvent) => {
  const { fiber } = allUnder(roots).findLast(
    ({ props }) => props.accessibilityLabel === label,
  );
  fiber.stateNode.canonical.currentProps[handler]({ nativeEvent });
};

const measured = new WeakSet();

/** Nothing is drawn inside a safe area until the phone has said how large it is. */
phone.reportSafeAreas = () =>
  allUnder(roots)
    .filter(
      ({ type, fiber }) =>
        type === 'RNCSafeAreaProvider' && !measured.has(fiber),
    )
    .forEach(({ fiber }) => {
      measured.add(fiber);
      const insets = { top: 44, right: 0, bottom: 24, left: 0 };
      fiber.memoizedProps.onInsetsChange({
        nativeEvent: { insets, frame: phone.WINDOW },
      });
    });
