import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { toCanvasPoint, toImagePoint, type ImageLayout, type Point } from '@/lib/domain/imageLayout';
import { formatPercent } from '@/lib/format/formatPercent';
import { playSelectionHaptic } from '@/lib/platform/haptics';

const TARGET_SIZE = 48;
/** A screen reader's step, in image coordinates. */
const ACCESSIBILITY_STEP = 0.01;

/** The adjustable role has one axis, so the horizontal one takes custom actions. */
const MOVE_ACTIONS = [
  { name: 'increment', stepX: 0, stepY: -ACCESSIBILITY_STEP },
  { name: 'decrement', stepX: 0, stepY: ACCESSIBILITY_STEP },
  { name: 'moveLeft', label: 'Move left', stepX: -ACCESSIBILITY_STEP, stepY: 0 },
  { name: 'moveRight', label: 'Move right', stepX: ACCESSIBILITY_STEP, stepY: 0 },
];

interface DragHandleProps {
  label: string;
  /** In image coordinates. */
  point: Point;
  layout: ImageLayout;
  onMove: (point: Point) => void;
  children: ReactNode;
}

export function DragHandle({ label, point, layout, onMove, children }: DragHandleProps): ReactElement {
  const position = toCanvasPoint(point, layout);
  const dragOrigin = useSharedValue(position);

  function moveHandle(origin: Point, offsetX: number, offsetY: number): void {
    onMove(toImagePoint({ x: origin.x + offsetX, y: origin.y + offsetY }, layout));
  }

  function applyAction(actionName: string): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === actionName);
    if (action) moveHandle(position, action.stepX * layout.imageRect.width, action.stepY * layout.imageRect.height);
  }

  // The default activation distance would swallow a correction of a point or two.
  const dragGesture = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .minDistance(1)
    .onBegin(() => {
      dragOrigin.set(position);
      playSelectionHaptic();
    })
    .onUpdate(({ translationX, translationY }) => moveHandle(dragOrigin.get(), translationX, translationY));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round((1 - point.y) * 100)}
        aria-valuetext={`${formatPercent(point.x)} from the left, ${formatPercent(point.y)} from the top`}
        accessibilityActions={MOVE_ACTIONS.map((action) => ({ name: action.name, label: action.label }))}
        onAccessibilityAction={({ nativeEvent }) => applyAction(nativeEvent.actionName)}
        collapsable={false}
        style={[styles.target, { left: position.x - TARGET_SIZE / 2, top: position.y - TARGET_SIZE / 2 }]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
