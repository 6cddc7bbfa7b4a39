import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { heatColors } from '/app/domain/styling/services/mapLayers/density'
import { changeRule } from '/app/domain/styling/services/symbolRules'
import { useStyles } from '/app/theme'
import { changeLayer } from '/app/view/data'
import { t } from '/locales/translate'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { KeyTitle, RampKey } from './keyParts'
import { LayerSwatch } from './LayerSwatch'
import { makeStyles } from './styles'
import { Swatch } from './Swatch'
import { useLegendRules } from './useLegendRules'

interface LayerKeyProps {
  layer: FeatureLayer
  readOnly?: boolean
}

export const LayerKey = ({ layer, readOnly }: LayerKeyProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { style, rules } = useLegendRules(layer)
  const family = layer.table.geometryFamily
  const fieldName = layer.table.fields.find(
    ({ id }) => id === style.field
  )?.name

  if (style.renderer === 'single' || style.renderer === 'cluster') {
    return (
      <View style={styles.row}>
        <LayerSwatch layer={layer} />
        <Text variant="small" numberOfLines={1} style={styles.label}>
          {layer.name}
        </Text>
      </View>
    )
  }
  return (
    <View>
      <KeyTitle
        title={fieldName ? `${layer.name} · ${fieldName}` : layer.name}
      />
      {style.renderer === 'heatmap' ? (
        <RampKey
          colors={heatColors(style)}
          low={t('styling.low')}
          high={t('styling.high')}
        />
      ) : readOnly ? (
        rules
          .filter(({ visible }) => visible)
          .map(rule => (
            <View key={rule.key} style={styles.row}>
              <Swatch family={family} style={style} rule={rule} />
              <Text variant="small" style={styles.label}>
                {rule.label}
              </Text>
            </View>
          ))
      ) : (
        rules.map(rule => (
          <Touchable
            key={rule.key}
            role="checkbox"
            aria-checked={rule.visible}
            aria-label={rule.label}
            onPress={() =>
              changeLayer(layer, {
                style: changeRule(layer.style, rule.key, {
                  visible: !rule.visible
                })
              })
            }
            style={[styles.row, styles.target]}
          >
            <View style={!rule.visible && styles.hiddenSwatch}>
              <Swatch family={family} style={style} rule={rule} />
            </View>
            <Text
              variant="small"
              color={rule.visible ? 'text' : 'textSecondary'}
              numberOfLines={2}
              style={[styles.label, !rule.visible && styles.hiddenLabel]}
            >
              {rule.label}
            </Text>
          </Touchable>
        ))
      )}
    </View>
  )
}
