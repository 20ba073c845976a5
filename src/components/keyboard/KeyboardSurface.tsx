import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '../../context/UiLanguageContext';
import {
  LAYER_NAMES,
  type AccessibilityNode,
  type DisplayItem,
  type EngineEvent,
} from '../../engine/protocol';
import type { KeyboardDisplay } from '../../hooks/useKeyboardEngine';
import { commonStrings } from '../../localization/commonStrings';
import { DisplayItemView, getFrameStyle } from './DisplayItemView';

type SendEvent = (event: EngineEvent) => void;

const ItemLayer = memo(function ItemLayerContent({
  items,
}: {
  items: DisplayItem[];
}) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {items.map((item, index) => (
        <DisplayItemView key={index} item={item} />
      ))}
    </View>
  );
});

const NodeView = memo(function NodeViewContent({
  node,
  sendEvent,
}: {
  node: AccessibilityNode;
  sendEvent: SendEvent;
}) {
  const strings = useStrings(commonStrings);
  const isText = node.role === 'text';
  // iOS reads the name of an action that has no label.
  const actions = [
    ...(isText ? [] : [{ name: 'activate', label: node.label }]),
    ...(node.hasLongPress
      ? [{ name: 'longpress', label: strings.moreOptions }]
      : []),
  ];
  return (
    <View
      accessible
      testID={`key:${node.id}`}
      role={isText ? 'status' : 'button'}
      aria-label={node.label}
      aria-selected={node.isSelected}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) =>
        sendEvent({
          type: 'activate',
          nodeId: node.id,
          isLongPress: nativeEvent.actionName === 'longpress',
        })
      }
      style={getFrameStyle(node)}
    />
  );
});

interface KeyboardSurfaceProps {
  display: KeyboardDisplay;
  sendEvent: SendEvent;
}

/** Draws the engine's layers and exposes their nodes to screen readers. */
export function KeyboardSurface({
  display,
  sendEvent,
}: KeyboardSurfaceProps): ReactElement {
  const { height, backgroundColor, layers } = display;
  const nodes =
    layers.overlay.nodes.length > 0
      ? layers.overlay.nodes
      : [...layers.strip.nodes, ...layers.keys.nodes];
  return (
    <View testID="keyboard" style={{ height, backgroundColor }}>
      {LAYER_NAMES.map(name => (
        <ItemLayer key={name} items={layers[name].items} />
      ))}
      {nodes.map(node => (
        <NodeView key={node.id} node={node} sendEvent={sendEvent} />
      ))}
    </View>
  );
}
