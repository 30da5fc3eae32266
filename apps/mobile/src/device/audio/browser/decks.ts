// Chromium never frees an element that has fed Web Audio, and caches megabytes
// for each load. So elements are used again, and rewound where they can be.
import { onFailure, type SoundSource } from '@stagecue/models';
import { audioContext } from './context';
import { loadElement, rewindElement, unloadElement } from './media-element';
import { readSource } from './read-source';

/** A cue that plays again needs two: its voice and its ready player. */
const MOST_KEPT_LOADED = 32;
/** Its resampler still holds a moment of the last sound, which must not open the next. */
const DRAIN_SEC = 0.1;

/** A media element that is heard only through its node. */
export interface Deck {
  element: HTMLAudioElement;
  node: MediaElementAudioSourceNode;
  /** Which file it holds, and which copy of it. */
  holds?: string;
  drainedAtSec: number;
}

/** The most recently used is first. */
let idle: Deck[] = [];
let drain: GainNode | undefined;

function newDeck(): Deck {
  const element = new Audio();
  const node = audioContext().createMediaElementSource(element);
  return { element, node, drainedAtSec: 0 };
}

function unload(deck: Deck) {
  if (deck.holds) unloadElement(deck.element);
  deck.holds = undefined;
}

export function putDeckBack(deck: Deck) {
  const context = audioContext();
  drain ??= new GainNode(context, { gain: 0 });
  deck.element.pause();
  deck.node.disconnect();
  deck.node.connect(drain).connect(context.destination);
  deck.drainedAtSec = context.currentTime + DRAIN_SEC;
  idle.unshift(deck);
  // Only a loaded element drains, so a newer one keeps its file a little longer.
  idle.slice(MOST_KEPT_LOADED).filter(isDrained).forEach(unload);
}

const isDrained = (deck: Deck) =>
  deck.drainedAtSec <= audioContext().currentTime;

function chooseDeck(file: string) {
  const drained = idle.filter(isDrained);
  return (
    drained.find(({ holds, element }) => holds === file && !element.error) ??
    drained.find((deck) => idle.indexOf(deck) >= MOST_KEPT_LOADED) ??
    newDeck()
  );
}

/** A deck that is ready to play the source from the top. */
export async function takeDeck(source: SoundSource): Promise<Deck> {
  const blob = await readSource(source);
  const file = JSON.stringify([source, (blob as File).lastModified]);
  const deck = chooseDeck(file);
  const { element } = deck;
  const isLoaded = deck.holds === file && !element.error;
  idle = idle.filter((other) => other !== deck);
  deck.node.disconnect();
  deck.holds = file;
  await onFailure(
    () => (isLoaded ? rewindElement(element) : loadElement(element, blob)),
    () => {
      unload(deck);
      putDeckBack(deck);
    },
  );
  return deck;
}
