import type { ReactElement } from 'react'
import Svg, { Path } from 'react-native-svg'

import { isFeatureLayer } from '/app/domain/layers/models/Layer'
import { DASHES, MARKERS } from '/app/domain/styling/models/Style'
import { adoptStyle } from '/app/domain/styling/services/restyle'
import { useStyles, useTheme } from '/app/theme'
import { changeLayer } from '/app/view/data'
import { LayerSwatch } from '/app/view/Legend/LayerSwatch'
import { useOpenProject } from '/app/view/Map/stage'
import { MARKER_PATHS } from '/constants/markers'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { askChoice } from '/ui/Dialog/prompts'
import { Segmented } from '/ui/Segmented'
import { Slider } from '/ui/Slider'
import { Row } from '/ui/Stack'
import { toast } from '/ui/Toast'
import { Touchable } from '/ui/Touchable'

import {
  type EditorProps,
  StyleColor,
  StyleSlider,
  ZoomRange
} from './controls'
import { historyOf } from './styleHistory'
import { makeStyles } from './styles'

const MarkerChoice = ({
  editor: { style, set }
}: EditorProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { colors } = useTheme()

  return (
    <Row wrap role="radiogroup" aria-label={t('styling.marker')}>
      {MARKERS.map(marker => {
        const chosen = marker === style.marker
        // An icon at a dot's size cannot be made out.
        const size =
          style.marker === 'circle' && !chosen
            ? Math.max(style.size, 20)
            : style.size
        return (
          <Touchable
            key={marker}
            role="radio"
            aria-checked={chosen}
            aria-label={t(`styling.markers.${marker}`)}
            onPress={() => set({ marker, size }, marker)}
            style={[styles.marker, chosen && styles.chosen]}
          >
            <Svg width={24} height={24}>
              <Path
                d={MARKER_PATHS[marker]}
                fill={chosen ? colors.primary : colors.text}
              />
            </Svg>
          </Touchable>
        )
      })}
    </Row>
  )
}

const CopyStyleButton = ({
  editor: { layer }
}: EditorProps): ReactElement | null => {
  const others = useOpenProject()
    .layers.filter(isFeatureLayer)
    .filter(
      ({ id, table }) => id !== layer.id && table.geometryFamily !== 'none'
    )

  const copy = async (): Promise<void> => {
    const target = await askChoice({
      title: t('styling.copyTo'),
      options: others.map(other => ({
        title: other.name,
        leading: <LayerSwatch layer={other} />,
        value: other
      }))
    })
    if (!target) return
    historyOf(target).record(target.style, 'copy')
    const style = adoptStyle(layer, target)
    changeLayer(target, { style })
    const { name } = target
    if (style.renderer === layer.style.renderer)
      toast(t('styling.copied', { name }))
    else toast(t('styling.copiedPlain', { name }), { tone: 'warning' })
  }

  return others.length === 0 ? null : (
    <Button
      variant="secondary"
      label={t('styling.copyTo')}
      onPress={() => void copy()}
    />
  )
}

export const SymbolControls = ({ editor }: EditorProps): ReactElement => {
  const { layer, style, set } = editor
  const draws = (family: string): boolean =>
    style.renderer !== 'heatmap' &&
    [family, 'mixed'].includes(layer.table.geometryFamily)

  return (
    <>
      {draws('point') && <MarkerChoice editor={editor} />}
      {draws('point') && (
        <StyleSlider
          editor={editor}
          name="size"
          label={t('styling.size')}
          min={2}
          max={48}
        />
      )}
      {draws('line') && (
        <StyleSlider
          editor={editor}
          name="lineWidth"
          label={t('styling.lineWidth')}
          min={0.5}
          max={16}
          step={0.5}
        />
      )}
      {(draws('point') || draws('polygon')) && (
        <>
          <Slider
            label={t('styling.fillOpacity')}
            min={0}
            max={100}
            step={5}
            unit="%"
            value={Math.round(style.fillOpacity * 100)}
            onChange={percent => set({ fillOpacity: percent / 100 })}
          />
          <StyleColor
            editor={editor}
            name="outlineColor"
            label={t('styling.outlineColor')}
          />
          <StyleSlider
            editor={editor}
            name="outlineWidth"
            label={t('styling.outlineWidth')}
            min={0}
            max={8}
            step={0.5}
          />
        </>
      )}
      {(draws('line') || draws('polygon')) && (
        <Segmented
          label={t('styling.dash')}
          value={style.dash}
          options={DASHES.map(value => ({
            value,
            label: t(`styling.dashes.${value}`)
          }))}
          onChange={dash => set({ dash }, dash)}
        />
      )}
      <ZoomRange editor={editor} name="zoomRange" />
      <CopyStyleButton editor={editor} />
    </>
  )
}
