import { type ReactElement, useState } from 'react'

import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { UndoButtons } from '/app/view/History/UndoButtons'
import { useFeatureLayer } from '/app/view/Map/stage'
import type { PanelProps } from '/app/view/routes'
import { t } from '/locales/translate'
import { Notice } from '/ui/Notice'
import { Segmented } from '/ui/Segmented'
import { Sheet } from '/ui/Sheet'

import { LabelControls } from './LabelControls'
import { RendererControls } from './RendererControls'
import { SymbolControls } from './SymbolControls'
import { useStyleEditor } from './useStyleEditor'
import { useUncoveredLayer } from './useUncoveredLayer'

const TABS = {
  renderer: RendererControls,
  symbol: SymbolControls,
  labels: LabelControls
}
type Tab = keyof typeof TABS

const StyleSheet = ({ layer }: { layer: FeatureLayer }): ReactElement => {
  const editor = useStyleEditor(layer)
  useUncoveredLayer(layer)
  const [tab, setTab] = useState<Tab>('renderer')
  const Controls = TABS[tab]
  const { undo, redo, task } = editor

  return (
    <Sheet
      steady
      title={t('styling.title')}
      subtitle={layer.name}
      actions={<UndoButtons undo={undo} redo={redo} />}
    >
      <Segmented
        tabs
        label={t('styling.title')}
        value={tab}
        onChange={setTab}
        options={(Object.keys(TABS) as Tab[]).map(value => ({
          value,
          label: t(`styling.tabs.${value}`)
        }))}
      />
      {task.error !== null && <Notice tone="error" message={task.error} />}
      <Controls editor={editor} />
    </Sheet>
  )
}

export const StylePanel = ({
  layerId
}: PanelProps['style']): ReactElement | undefined => {
  const layer = useFeatureLayer(layerId)
  return layer && <StyleSheet layer={layer} />
}
