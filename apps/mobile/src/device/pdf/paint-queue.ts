import {
  type Band,
  fromFailure,
  type PaintReply,
  type PaintRequest,
  PDF_FILES_URL,
  WORKER_FAILURE,
} from './worker-messages';

interface PaintOrder {
  request: PaintRequest;
  /** The page is on screen, not drawn ahead. */
  urgent: boolean;
  onPainted(bands: Band[]): void;
  onError(error: Error): void;
}

interface Job {
  request: PaintRequest;
  /** Null once nobody waits for the picture. */
  order: PaintOrder | null;
  replies: MessagePort;
  giveUpTimer?: ReturnType<typeof setTimeout>;
}

interface Lane {
  worker: Worker;
  job: Job | null;
}

/** Drawing ahead takes one at most, so the other is free for a jump. */
const LANE_COUNT = 2;
/** A text page finishes within this, which costs less than a new worker. */
const ABANDONED_GRACE_MS = 400;

let lanes: Lane[] = [];
let waiting: PaintOrder[] = [];

const isSame = (a: PaintRequest, b: PaintRequest) =>
  a.path === b.path && a.width === b.width && a.height === b.height;

function endJob(lane: Lane) {
  const { job } = lane;
  lane.job = null;
  clearTimeout(job?.giveUpTimer);
  job?.replies.close();
  return job?.order;
}

function finish(lane: Lane, reply: PaintReply) {
  const order = endJob(lane);
  queueMicrotask(dispatch);
  if (reply.type === 'failed') order?.onError(fromFailure(reply));
  else if (order) order.onPainted(reply.bands);
  else for (const { bitmap } of reply.bands) bitmap.close();
}

function retire(lane: Lane) {
  lane.worker.terminate();
  lanes = lanes.filter((other) => other !== lane);
  finish(lane, WORKER_FAILURE);
}

export function openLanes(): void {
  while (lanes.length < LANE_COUNT) {
    const worker = new Worker(`${PDF_FILES_URL}paint-worker.js`);
    const lane: Lane = { worker, job: null };
    worker.onerror = () => retire(lane);
    lanes.push(lane);
  }
}

function start(lane: Lane, order: PaintOrder) {
  const { port1: replies, port2 } = new MessageChannel();
  replies.onmessage = ({ data }: MessageEvent<PaintReply>) =>
    finish(lane, data);
  waiting = waiting.filter((other) => other !== order);
  lane.job = { request: order.request, order, replies };
  lane.worker.postMessage(order.request, [port2]);
}

function dispatch() {
  if (waiting.length === 0) return;
  openLanes();
  for (const lane of lanes) {
    const urgent = waiting.find((order) => order.urgent);
    if (urgent && !lane.job) start(lane, urgent);
  }
  // The newest is the page that the reader is heading for.
  const ahead = waiting.at(-1);
  const [lane] = lanes;
  if (ahead && lane && lanes.every(({ job }) => !job)) start(lane, ahead);
}

function withdraw(order: PaintOrder) {
  waiting = waiting.filter((other) => other !== order);
  const lane = lanes.find(({ job }) => job?.order === order);
  if (!lane?.job) return;
  lane.job.order = null;
  lane.job.giveUpTimer = setTimeout(() => {
    retire(lane);
    openLanes();
  }, ABANDONED_GRACE_MS);
}

/** Returns a function that withdraws the order. */
export function orderPainting(order: PaintOrder): () => void {
  // A page that was being drawn ahead carries on when it is turned to.
  const underWay = lanes.find(
    ({ job }) => job && !job.order && isSame(job.request, order.request),
  )?.job;
  if (underWay) {
    clearTimeout(underWay.giveUpTimer);
    underWay.order = order;
  } else {
    waiting.push(order);
    // After the other pages of the same render have ordered too.
    queueMicrotask(dispatch);
  }
  return () => withdraw(order);
}
