// React reports each commit to the DevTools hook, so the app needs no instrumentation. It reads the
// hook once as it loads, so a test file must import this module first.
import { setTimeout as delay } from 'node:timers/promises';

/** The fiber flag that React sets when it calls a component, and that DevTools also reads. */
const PERFORMED_WORK_FLAG = 1;

/** FlashList renders its cells again after it has measured them. */
const LIST_CELLS_NAME = 'ViewHolderCollection';

/** Longer than the timer on which the tab navigator renders after a tab change. */
const IDLE_DURATION_MS = 60;

let recording = null;
let isHookInstalled = false;

/** Returns undefined for a host view, a context provider and the wrapper fiber of a `memo`. */
function getComponentName({ type }) {
  const component = type?.render ?? type;
  return typeof component === 'function' ? component.name : undefined;
}

function recordSubtree(fiber, hasRenderedAncestor) {
  const name = getComponentName(fiber);
  const hasRendered = name !== undefined && (fiber.flags & PERFORMED_WORK_FLAG) !== 0;
  if (hasRendered) recording.names.push(name);
  const isRoot = hasRendered && name !== '' && !hasRenderedAncestor;
  if (isRoot) recording.rootNames.add(name);
  // React reuses the children of a subtree that it skipped, with the flags of an earlier commit.
  if (fiber.child === fiber.alternate?.child) return;
  for (let child = fiber.child; child; child = child.sibling) {
    recordSubtree(child, hasRenderedAncestor || isRoot);
  }
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => (isHookInstalled = true),
  onCommitFiberRoot: (_rendererId, root) => recording && recordSubtree(root.current, false),
};

/** Also records the renders that timers start afterwards, which would otherwise count by chance. */
async function recordUntilIdle(action) {
  const currentRecording = { names: [], rootNames: new Set() };
  recording = currentRecording;
  await action();
  let renderCount;
  do {
    renderCount = currentRecording.names.length;
    await delay(IDLE_DURATION_MS);
  } while (currentRecording.names.length > renderCount);
  recording = null;
  return currentRecording;
}

/**
 * Runs `action` and returns the committed renders, library components included. `names` has one
 * entry for each render, and `rootNames` lists the outermost named components that rendered.
 */
export async function recordRenders(action) {
  if (!isHookInstalled) throw new Error('Import render-recorder before React Native loads.');
  await recordUntilIdle(() => undefined);
  const { names, rootNames } = await recordUntilIdle(action);
  return { names, rootNames: [...rootNames].filter((name) => name !== LIST_CELLS_NAME) };
}
