import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { PAGE_MARGIN } from '@/theme/tokens';
import { useColors } from '@/theme/useTheme';

const ACTION_WIDTH = 96;

interface SwipeToDeleteRowProps {
  /** The row stays open until this resolves. */
  onDelete: () => Promise<void>;
  /** The release of a swipe can also arrive as a press, which the row must ignore while isSwiping. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Slides in beside the row instead of lying under it, because rows are transparent to the page's glow. */
function DeleteAction({ translation }: { translation: SharedValue<number> }): ReactElement {
  const colors = useColors();
  const position = useAnimatedStyle(() => ({ transform: [{ translateX: translation.get() + ACTION_WIDTH }] }));
  return (
    <Animated.View aria-hidden style={[styles.action, { backgroundColor: colors.destructive }, position]}>
      <Icon icon={Trash2} color="invertedText" />
      <Text variant="caption" color="invertedText" isEmphasized>
        Delete
      </Text>
    </Animated.View>
  );
}

export function SwipeToDeleteRow({ onDelete, children }: SwipeToDeleteRowProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  async function deleteAndCloseRow(): Promise<void> {
    await onDelete();
    swipeable.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      // A drag to the right belongs to the back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      renderRightActions={(_progress, translation) => <DeleteAction translation={translation} />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={deleteAndCloseRow}
      // With reduced motion the row closes within the release event, before the press that follows it.
      onSwipeableClose={() => setTimeout(() => setIsSwiping(false))}
      containerStyle={styles.container}
      childrenContainerStyle={styles.content}
    >
      {children(isSwiping)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -PAGE_MARGIN },
  content: { paddingHorizontal: PAGE_MARGIN },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
