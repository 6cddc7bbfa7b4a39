import { type ReactElement, useImperativeHandle, useRef } from 'react'
import { View, type ViewStyle } from 'react-native'

import type { GridScrollerProps, PinnedProps } from './types'

// React Native's types do not know `sticky`.
const PINNED = {
  position: 'sticky',
  left: 0,
  zIndex: 1
} as unknown as ViewStyle

export const GridScroller = ({
  ref,
  label,
  contentWidth,
  header,
  onScrollX,
  children
}: GridScrollerProps): ReactElement => {
  const scroller = useRef<HTMLDivElement>(null)
  useImperativeHandle(ref, () => ({
    scrollToY: top => scroller.current?.scrollTo({ top })
  }))

  return (
    <div
      ref={scroller}
      style={{ flex: '1 1 0', overflow: 'auto', overscrollBehavior: 'none' }}
      onScroll={event => onScrollX(event.currentTarget.scrollLeft)}
    >
      <div
        role="table"
        aria-label={label}
        style={{ width: contentWidth, minWidth: '100%' }}
      >
        <div style={{ position: 'sticky', top: 0, zIndex: 2 }}>{header}</div>
        {children}
      </div>
    </div>
  )
}

export const Pinned = ({ style, ...props }: PinnedProps): ReactElement => (
  <View style={[style, PINNED]} {...props} />
)
