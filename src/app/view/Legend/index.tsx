import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ListIcon from 'lucide-react-native/icons/list'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

import { isFeatureLayer } from '/app/domain/layers/models/Layer'
import { activeStyle } from '/app/domain/styling/services/activeStyle'
import { useStyles } from '/app/theme'
import { updateSettings, useSettings } from '/app/view/data'
import { t } from '/locales/translate'
import { Icon } from '/ui/Icon'
import { IconButton } from '/ui/IconButton'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { Key, useKeyedLayers } from './Keys'
import { makeStyles } from './styles'

export const Legend = (): ReactElement | null => {
  const styles = useStyles(makeStyles)
  const { legendOpen } = useSettings()
  const shown = useKeyedLayers()
  const toggle = (): void => updateSettings({ legendOpen: !legendOpen })

  // Plain layers need no key beyond their swatch in Layers, so the map stays clear.
  if (
    shown.every(
      layer =>
        isFeatureLayer(layer) &&
        ['single', 'cluster'].includes(activeStyle(layer).renderer)
    )
  )
    return null
  if (!legendOpen)
    return (
      <IconButton
        floating
        icon={ListIcon}
        label={t('styling.legend')}
        onPress={toggle}
      />
    )
  return (
    <View role="region" aria-label={t('styling.legend')} style={styles.card}>
      <Touchable
        aria-label={t('styling.legend')}
        aria-expanded
        onPress={toggle}
        style={styles.head}
      >
        <Text variant="label">{t('styling.legend')}</Text>
        <Icon glyph={ChevronDown} size={20} color="textSecondary" />
      </Touchable>
      <ScrollView style={styles.scroller} contentContainerStyle={styles.body}>
        {shown.map(layer => (
          <Key key={layer.id} layer={layer} />
        ))}
      </ScrollView>
    </View>
  )
}
