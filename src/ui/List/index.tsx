import Check from 'lucide-react-native/icons/check'
import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode
} from 'react'
import { View } from 'react-native'

import { useHasLargeText, useStyles } from '/app/theme'
import { type Glyph, Icon } from '/ui/Icon'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { makeStyles } from './styles'

/** Rows in a thin border, with a line between them. */
export const List = ({ children }: { children: ReactNode }): ReactElement => {
  const styles = useStyles(makeStyles)
  return (
    <View style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={index > 0 && styles.divided}
        >
          {child}
        </View>
      ))}
    </View>
  )
}

export interface ListItemProps {
  title: string
  subtitle?: string
  icon?: Glyph
  /** In place of an icon, such as a swatch. */
  leading?: ReactNode
  /** Under the texts, where it takes none of their width. */
  badge?: ReactNode
  /** Beside the tappable part, so it may hold buttons of its own. */
  trailing?: ReactNode
  onPress?: () => void
  /** Makes the row one of a set of choices. */
  selected?: boolean
  danger?: boolean
  disabled?: boolean
}

export const ListItem = ({
  title,
  subtitle,
  icon,
  leading,
  badge,
  trailing,
  onPress,
  selected,
  danger,
  disabled
}: ListItemProps): ReactElement => {
  const styles = useStyles(makeStyles)
  // Large text needs the icon's room more than the icon does.
  const isLarge = useHasLargeText()
  const ink = disabled ? 'textDisabled' : danger ? 'error' : undefined
  const content = (
    <>
      {(icon ? !isLarge : leading) && (
        <View style={styles.leading}>
          {icon ? <Icon glyph={icon} color={ink ?? 'primary'} /> : leading}
        </View>
      )}
      <View style={styles.texts}>
        <Text color={ink} numberOfLines={isLarge ? 4 : 2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {badge}
      </View>
      {selected && <Icon glyph={Check} color="primary" />}
    </>
  )

  return (
    <View style={[styles.item, selected && styles.selected]}>
      {onPress ? (
        <Touchable
          role={selected === undefined ? 'button' : 'radio'}
          aria-checked={selected}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  )
}
