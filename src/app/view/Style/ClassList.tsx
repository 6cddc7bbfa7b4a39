import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { type ReactElement, type ReactNode, useState } from 'react'
import { View } from 'react-native'

import {
  changeRule,
  type SymbolRule
} from '/app/domain/styling/services/symbolRules'
import { useStyles } from '/app/theme'
import { Swatch } from '/app/view/Legend/Swatch'
import { useLegendRules } from '/app/view/Legend/useLegendRules'
import { t } from '/locales/translate'
import { ColorPicker } from '/ui/ColorField/ColorPicker'
import { IconButton } from '/ui/IconButton'
import { List, ListItem } from '/ui/List'

import type { EditorProps } from './controls'
import { makeStyles } from './styles'

interface ClassListProps extends EditorProps {
  countOf?: (key: SymbolRule['key']) => number | undefined
  /** What else can be changed in one class, above its colour. */
  renderDetails: (index: number) => ReactNode
}

export const ClassList = ({
  editor: { layer, set },
  countOf,
  renderDetails
}: ClassListProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { style, rules } = useLegendRules(layer)
  const [openKey, setOpenKey] = useState<SymbolRule['key'] | null>(null)

  return (
    <List>
      {rules.map(rule => {
        const { key, label, visible } = rule
        const count = countOf?.(key)
        return (
          <View key={key}>
            <ListItem
              title={label}
              subtitle={
                count === undefined
                  ? undefined
                  : t('layers.featureCount', { count })
              }
              leading={
                <Swatch
                  family={layer.table.geometryFamily}
                  style={style}
                  rule={rule}
                />
              }
              onPress={() => setOpenKey(openKey === key ? null : key)}
              trailing={
                <IconButton
                  icon={visible ? Eye : EyeOff}
                  label={t(visible ? 'layers.hide' : 'layers.show', {
                    name: label
                  })}
                  onPress={() =>
                    set(
                      changeRule(layer.style, key, { visible: !visible }),
                      `visible-${key}`
                    )
                  }
                />
              }
            />
            {openKey === key && (
              <View style={styles.classEditor}>
                {typeof key === 'number' && renderDetails(key)}
                <ColorPicker
                  value={rule.color}
                  onChange={color =>
                    set(changeRule(layer.style, key, { color }), `color-${key}`)
                  }
                />
              </View>
            )}
          </View>
        )
      })}
    </List>
  )
}
