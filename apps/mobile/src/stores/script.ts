import {
  type Cue,
  clamp,
  cueLabel,
  deletePin,
  type Edit,
  firstCueFromPage,
  MAX_ZOOM,
  type Marker,
  nextUnplacedCue,
  type PageView,
  type Point,
  playPinsByCue,
  putPin,
  WHOLE_PAGE,
} from '@stagecue/models';
import { create } from 'zustand';
import { newId } from '@/device/new-id';
import { editWithUndo } from './edits';
import {
  currentShow,
  findCue,
  standBy,
  standbyOf,
  useLocked,
  useShow,
} from './show';
import { endToast, showToast, useToast } from './toast';
import { changeView, useView } from './view';
import { go, playCue, stopCue } from './voices';

interface ScriptState {
  /** What the next tap on the page pins. With `pinId` it is a pin from the tray. */
  chosen: { cueId: string; pinId?: string } | null;
  action: Marker['action'];
  /** Zoom and pan as the last gesture left them. */
  settled: PageView;
}

const AT_REST: ScriptState = {
  chosen: null,
  action: 'play',
  settled: WHOLE_PAGE,
};

export const useScript = create<ScriptState>(() => AT_REST);
export const resetScriptState = () => useScript.setState(AT_REST);

const withinScript = (page: number, pageCount = 1) => clamp(page, 1, pageCount);
const currentPage = () =>
  withinScript(useView.getState().page, currentShow().script?.pageCount);

export function usePage() {
  const pageCount = useShow(({ show }) => show.script?.pageCount);
  return withinScript(
    useView(({ page }) => page),
    pageCount,
  );
}

export function usePlacing() {
  const locked = useLocked();
  return useView(({ placing }) => placing) && !locked;
}

export const turnTo = (page: number) =>
  changeView({ page: withinScript(page, currentShow().script?.pageCount) });
export const turnBy = (pages: number) => turnTo(currentPage() + pages);

const ZOOM_STEPS = [1, 1.5, 2, 3, 4, MAX_ZOOM];

/** To the next step in or out, keeping the middle of the window where it is. */
export function stepZoom(direction: 1 | -1) {
  const { zoom, x, y } = useScript.getState().settled;
  const steps = direction > 0 ? ZOOM_STEPS : [...ZOOM_STEPS].reverse();
  const next = steps.find((step) => (step - zoom) * direction > 0.01) ?? zoom;
  useScript.setState({
    settled: { zoom: next, x: (x * next) / zoom, y: (y * next) / zoom },
  });
}

/** Of a cue's pins, the one that the reader comes to next. */
export const nextPinOf = (pins: readonly Marker[] = [], page: number) =>
  pins.find((pin) => pin.page >= page) ?? pins[0];

/** Turns to the cue's next pin after this page, so repeated taps visit them all. */
export function turnToCue(cueId: string) {
  const pin = nextPinOf(
    playPinsByCue(currentShow()).get(cueId),
    currentPage() + 1,
  );
  if (pin) turnTo(pin.page);
}

export function standByFromPage() {
  const cueId = firstCueFromPage(currentShow(), currentPage());
  if (cueId) standBy(cueId);
  else
    showToast({
      tone: 'live',
      message: 'No cue is pinned on this page or after it.',
    });
}

export function firePin(pin: Marker) {
  if (pin.action === 'stop') stopCue(pin.cueId);
  else if (standbyOf(useShow.getState())?.id === pin.cueId) go();
  else playCue(pin.cueId);
}

export const chooseCue = (cue: Cue | undefined) =>
  useScript.setState({ chosen: cue ? { cueId: cue.id } : null });

export function startPlacing(cue?: Cue) {
  useScript.setState({ action: 'play' });
  chooseCue(cue);
  changeView({ tab: 'script', placing: true });
}

export function placeAgain(pin: Marker) {
  startPlacing();
  useScript.setState({
    chosen: { cueId: pin.cueId, pinId: pin.id },
    action: pin.action,
  });
}

export function endPlacing() {
  chooseCue(undefined);
  changeView({ placing: false });
  if (useToast.getState().toast?.quiet) endToast();
}

function editPin(
  verb: string,
  pin: Pick<Marker, 'id' | 'cueId'>,
  edit: Edit,
  onUndone?: () => void,
) {
  const cue = findCue(pin.cueId);
  return editWithUndo({
    message: `${verb} the pin for cue ${cue ? cueLabel(cue) : ''}.`,
    edit,
    onUndone,
    undo({ markers }) {
      const before = markers.find(({ id }) => id === pin.id);
      return before ? putPin(before) : deletePin(pin.id);
    },
    // A toast would cover the lines where the next pin goes.
    quiet: useView.getState().placing,
  });
}

export const movePin = (pin: Marker, to: Point & { page?: number }) =>
  editPin('Moved', pin, putPin({ ...pin, ...to, inTray: false }));

export const removePin = (pin: Marker) =>
  editPin('Deleted', pin, deletePin(pin.id));

export async function placeChosenCue(spot: Point) {
  const { chosen, action } = useScript.getState();
  const show = currentShow();
  if (
    !chosen ||
    show.set.locked ||
    !useView.getState().placing ||
    !findCue(chosen.cueId)
  )
    return;
  const { cueId, pinId = newId() } = chosen;
  const pin = {
    ...spot,
    id: pinId,
    cueId,
    action,
    page: currentPage(),
    inTray: false,
  };
  // Chosen before the write ends, so that a quick next tap pins the next cue.
  useScript.setState({ action: 'play' });
  chooseCue(
    chosen.pinId
      ? undefined
      : nextUnplacedCue(show, action === 'play' ? cueId : undefined),
  );
  const chooseAgain = () => useScript.setState({ chosen, action });
  if (!(await editPin('Placed', pin, putPin(pin), chooseAgain))) chooseAgain();
}
