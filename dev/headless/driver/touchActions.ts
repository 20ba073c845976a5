/** A finger on the keyboard. It finds keys by their accessibility nodes. */
import { getCenter, type Point } from '../../../src/engine/drawing/frames';
import type {
  AccessibilityNode,
  TouchPhase,
} from '../../../src/engine/protocol';
import type { SimulatedHost } from './simulatedHost';

const TAP_DURATION_MS = 50;
const TAP_INTERVAL_MS = 100;
const LONG_PRESS_DURATION_MS = 500;

export interface TouchActions {
  /** Returns the nodes that a screen reader would see. */
  getNodes(): AccessibilityNode[];
  hasNode(nodeId: string): boolean;
  /** Throws if the node is not on the keyboard. */
  getNode(nodeId: string): AccessibilityNode;
  /** Sends one touch event at a point, or at the centre of a node. */
  touch(phase: TouchPhase, target: string | Point, pointerId?: number): void;
  tap(nodeId: string): void;
  /** Presses a node until its popup opens, and leaves the finger down. */
  hold(nodeId: string): void;
  /** Holds a node, slides to `optionId` and lifts. Without `optionId` it lifts in place. */
  longPress(nodeId: string, optionId?: string): void;
}

export function createTouchActions(host: SimulatedHost): TouchActions {
  const { layers, clock } = host;

  function getNodes(): AccessibilityNode[] {
    return layers.overlay.nodes.length > 0
      ? layers.overlay.nodes
      : layers.strip.nodes.concat(layers.keys.nodes);
  }

  function getNode(nodeId: string): AccessibilityNode {
    const node = getNodes().find(({ id }) => id === nodeId);
    if (!node) {
      throw new Error(`The keyboard shows no node with id "${nodeId}"`);
    }
    return node;
  }

  function touch(
    phase: TouchPhase,
    target: string | Point,
    pointerId = 0,
  ): void {
    const { x, y } =
      typeof target === 'string' ? getCenter(getNode(target)) : target;
    host.sendEvent({ type: 'touch', phase, pointerId, x, y });
  }

  function pressNode(nodeId: string, durationMs: number): Point {
    const point = getCenter(getNode(nodeId));
    clock.advance(TAP_INTERVAL_MS);
    touch('down', point);
    clock.advance(durationMs);
    return point;
  }

  return {
    getNodes,
    hasNode: nodeId => getNodes().some(({ id }) => id === nodeId),
    getNode,
    touch,
    tap: nodeId => touch('up', pressNode(nodeId, TAP_DURATION_MS)),
    hold: nodeId => {
      pressNode(nodeId, LONG_PRESS_DURATION_MS);
    },
    longPress(nodeId, optionId) {
      const origin = pressNode(nodeId, LONG_PRESS_DURATION_MS);
      if (optionId) {
        touch('move', optionId);
      }
      touch('up', optionId ?? origin);
    },
  };
}
