import type { Message } from '@winery-guide/schemas';
import { useRef, useState, type Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { useUser } from '@/stores/session';

/** This near the end counts as being at it. */
const END_POINTS = 48;

interface ReadingPlace {
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** A message has arrived below what is in view. */
  missed: boolean;
  showNewest(): void;
}

/** Follows the end of a transcript while the reader is there, or has just written. Otherwise keeps their place. */
export function useReadingPlace(messages: Message[]): ReadingPlace {
  const readerId = useUser()?.id;
  const [first, last] = [messages[0], messages.at(-1)];
  const scroller = useRef<ScrollView>(null);
  const following = useRef(true);
  const offset = useRef(0);
  const drawn = useRef({ height: 0, first, last });
  const [missed, setMissed] = useState(false);

  function showNewest(): void {
    following.current = true;
    setMissed(false);
    scroller.current?.scrollToEnd({ animated: false });
  }

  return {
    missed,
    showNewest,
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 16,
      onLayout: () => following.current && showNewest(),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const atEnd = contentOffset.y + layoutMeasurement.height > contentSize.height - END_POINTS;
        // The end also moves away when the transcript grows, which is not the reader leaving it.
        following.current = atEnd || (following.current && contentOffset.y >= offset.current);
        offset.current = contentOffset.y;
        if (atEnd) setMissed(false);
      },
      onContentSizeChange(_width, height) {
        const before = drawn.current;
        drawn.current = { height, first, last };
        const arrived = last?.id !== before.last?.id;
        if (first && before.first && first.sentAt < before.first.sentAt) {
          // Older ones are asked for at the top, so what was the top stays in view.
          scroller.current?.scrollTo({ y: height - before.height, animated: false });
        } else if (following.current || (arrived && last?.senderId === readerId)) showNewest();
        else if (arrived) setMissed(true);
      },
    },
  };
}
