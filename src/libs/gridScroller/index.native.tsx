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
  useImperativeHandle(ref, () => ({
    scrollToY: y => rows.current?.scrollTo({ y, animated: false })
  }))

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
