import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useState
} from 'react'
import { type ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useHasLargeText, useIsWide, useStyles } from '/app/theme'
import { useFocusScope } from '/libs/focus'
import { t } from '/locales/translate'
import { Header, type HeaderProps } from '/ui/Header'
import { IconButton } from '/ui/IconButton'
import { Scroller } from '/ui/Scroller'

import { DockContext } from './dock'
import { makeStyles } from './styles'
import { HALF_SHARE, type SheetSize, useSheetHeight } from './useSheetHeight'

interface SheetProps extends HeaderProps {
  /** How far it opens at first. */
  size?: SheetSize
  /** Buttons with `grow`, which stay in view and above the keyboard. */
  footer?: ReactNode
  /** The content scrolls by itself, as a virtual list does. */
  fill?: boolean
  /** Keeps its height whatever it holds, so that tabs stay under the finger. */
  steady?: boolean
  scrollRef?: Ref<ScrollView>
  children: ReactNode
}

/** A bottom sheet over the map, or a side panel on a wide window. It closes and goes back by itself. */
export const Sheet = ({
  size: initialSize = 'half',
  footer,
  fill,
  steady,
  scrollRef,
  actions,
  children,
  ...header
}: SheetProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const wide = useIsWide()
  const insets = useSafeAreaInsets()
  const scope = useFocusScope()
  const dock = use(DockContext)
  const { size, maxHeight, dragHandlers, toggle } = useSheetHeight(
    useHasLargeText() && initialSize === 'half' ? 'full' : initialSize,
    dock.height
  )
  const [height, setHeight] = useState(0)
  const folded = !wide && size === 'peek'
  const canResize = !wide && (folded || height >= dock.height * HALF_SHARE - 1)

  return (
    <View
      ref={scope}
      role="region"
      aria-label={header.title}
      style={[
        wide
          ? [styles.side, { marginTop: insets.top, paddingLeft: insets.left }]
          : [
              styles.sheet,
              !folded && (steady ? { height: maxHeight } : { maxHeight })
            ],
        { paddingBottom: insets.bottom }
      ]}
      onLayout={({ nativeEvent: { layout } }) => {
        setHeight(layout.height)
        dock.onCover(
          wide
            ? { left: layout.width, bottom: 0 }
            : { left: 0, bottom: layout.height }
        )
      }}
    >
      <View {...(!wide && dragHandlers)}>
        {!wide && <View style={styles.grip} />}
        <Header
          onClose={dock.onClose}
          onBack={dock.onBack}
          {...header}
          actions={
            <>
              {actions}
              {canResize && (
                <IconButton
                  icon={size === 'full' ? ChevronDown : ChevronUp}
                  label={t(
                    size === 'full'
                      ? 'common.shrinkSheet'
                      : 'common.expandSheet'
                  )}
                  onPress={toggle}
                />
              )}
            </>
          }
        />
      </View>
      <View style={[styles.content, folded && styles.hidden]}>
        {fill ? (
          children
        ) : (
          <Scroller ref={scrollRef} contentContainerStyle={styles.body}>
            {children}
          </Scroller>
        )}
      </View>
      {footer && <View style={styles.foot}>{footer}</View>}
    </View>
  )
}
