import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column-increasing'
import Circle from 'lucide-react-native/icons/circle'
import CircleDot from 'lucide-react-native/icons/circle-dot-dashed'
import Flame from 'lucide-react-native/icons/flame'
import Shapes from 'lucide-react-native/icons/shapes'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { renderersFor } from '/app/domain/styling/services/activeStyle'
import { ownColorFields } from '/app/domain/styling/services/ownSymbols'
import { useStyles } from '/app/theme'
import { t } from '/locales/translate'
import { Icon } from '/ui/Icon'
import { Progress } from '/ui/Progress'
import { Switch } from '/ui/Switch'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { CategoryControls } from './CategoryControls'
import {
  type EditorProps,
  FieldChoice,
  StyleColor,
  StyleSlider
} from './controls'
import { GraduatedControls } from './GraduatedControls'
import { RampChoice } from './RampChoice'
import { makeStyles } from './styles'

const SingleControls = ({ editor }: EditorProps): ReactElement => {
  const brought = ownColorFields(editor.layer.table.fields)
  return (
    <>
      {brought && (
        <Switch
          label={t('styling.ownColors')}
          value={editor.style.ownColors !== null}
          onChange={on => editor.set({ ownColors: on ? brought : null })}
        />
      )}
      <StyleColor editor={editor} name="color" label={t('styling.color')} />
    </>
  )
}

const HeatmapControls = ({ editor }: EditorProps): ReactElement => (
  <>
    <StyleSlider
      editor={editor}
      name="heatRadius"
      label={t('styling.radius')}
      min={4}
      max={80}
      step={2}
    />
    <StyleSlider
      editor={editor}
      name="heatIntensity"
      label={t('styling.intensity')}
      min={0.1}
      max={5}
      step={0.1}
    />
    <FieldChoice editor={editor} />
    <RampChoice editor={editor} />
  </>
)

const ClusterControls = ({ editor }: EditorProps): ReactElement => (
  <>
    <StyleSlider
      editor={editor}
      name="clusterRadius"
      label={t('styling.radius')}
      min={40}
      max={160}
      step={10}
    />
    <StyleColor editor={editor} name="color" label={t('styling.color')} />
  </>
)

const RENDERERS = {
  single: { icon: Circle, Controls: SingleControls },
  categorized: { icon: Shapes, Controls: CategoryControls },
  graduated: { icon: ChartColumn, Controls: GraduatedControls },
  heatmap: { icon: Flame, Controls: HeatmapControls },
  cluster: { icon: CircleDot, Controls: ClusterControls }
}

export const RendererControls = ({ editor }: EditorProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { layer, style, task, chooseRenderer } = editor
  const { Controls } = RENDERERS[style.renderer]

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('styling.tabs.renderer')}
        style={styles.renderers}
      >
        {renderersFor(layer.table.geometryFamily).map(renderer => {
          const chosen = renderer === style.renderer
          const label = t(`styling.renderers.${renderer}`)
          return (
            <Touchable
              key={renderer}
              role="radio"
              aria-checked={chosen}
              aria-label={label}
              onPress={() => chosen || chooseRenderer(renderer)}
              style={[styles.renderer, chosen && styles.chosen]}
            >
              <Icon
                glyph={RENDERERS[renderer].icon}
                color={chosen ? 'primary' : 'text'}
                size={22}
              />
              <Text
                variant="caption"
                color={chosen ? 'primary' : 'text'}
                numberOfLines={1}
              >
                {label}
              </Text>
            </Touchable>
          )
        })}
      </View>
      {task.running && (
        <Progress label={t('styling.reading')} onCancel={task.cancel} />
      )}
      <Controls editor={editor} />
    </>
  )
}
