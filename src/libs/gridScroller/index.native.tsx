import {
  createContext,
  type ReactElement,
  use,
  useImperativeHandle,
  useRef,
  useState
} from 'react'
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  View
} from 'react-native'

import type { GridScrollerProps, PinnedProps } from './types'

const ScrollX = createContext(new Animated.Value(0))

export const GridScroller = ({
  ref,
  label,
  contentWidth,
  header,
  onScrollX,
  children
}: GridScrollerProps): ReactElement => {
  const [scrollX] = useState(() => new Animated.Value(0))
  const rows = useRef<ScrollView>(null)
  // A scroll that comes before the rows are laid out goes nowhere, so it is repeated after that.
  const wantedY = useRef<number | null>(null)
  const scrollToY = (y: number | null): void => {
    wantedY.current = y
    if (y !== null) rows.current?.scrollTo({ y, animated: false })
  }
  useImperativeHandle(ref, () => ({ scrollToY }))

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      contentContainerStyle={{ flexGrow: 1 }}
      // The native driver moves the pinned cells in the same frame as the scroll.
      onScroll={Animated.event(
        [{ nativeEvent: { contentOffset: { x: scrollX } } }],
        {
          useNativeDriver: true,
          listener: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
            onScrollX(event.nativeEvent.contentOffset.x)
        }
      )}
    >
      <View
        role="table"
        aria-label={label}
        style={{ width: contentWidth, flexGrow: 1 }}
      >
        <ScrollX value={scrollX}>
          {header}
          <ScrollView
            ref={rows}
            nestedScrollEnabled
            onContentSizeChange={() => scrollToY(wantedY.current)}
            onScrollBeginDrag={() => scrollToY(null)}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        </ScrollX>
      </View>
    </Animated.ScrollView>
  )
}

export const Pinned = ({ style, ...props }: PinnedProps): ReactElement => (
  <Animated.View
    style={[style, { zIndex: 1, transform: [{ translateX: use(ScrollX) }] }]}
    {...props}
  />
)
