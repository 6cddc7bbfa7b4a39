import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Eraser from 'lucide-react-native/icons/eraser'
import Keyboard from 'lucide-react-native/icons/keyboard'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Magnet from 'lucide-react-native/icons/magnet'
import PencilRuler from 'lucide-react-native/icons/pencil-ruler'
import { type ReactElement, useEffect } from 'react'

import type { EditSession } from '/app/domain/editing/models/Sketch'
import type { FeatureLayer } from '/app/domain/layers/models/Layer'
import { useStyles } from '/app/theme'
import { UndoButtons } from '/app/view/History/UndoButtons'
import { t } from '/locales/translate'
import { Bar } from '/ui/Bar'
import { Button } from '/ui/Button'
import { IconButton } from '/ui/IconButton'
import { Notice } from '/ui/Notice'
import { Row } from '/ui/Stack'
import { dismissToast } from '/ui/Toast'

import { BarHeading } from './BarHeading'
import { makeStyles } from './styles'
import { useEditor } from './useEditor'

interface EditorProps {
  layer: FeatureLayer
  opened: EditSession
}

export const Editor = ({ layer, opened }: EditorProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const editor = useEditor(layer, opened)
  const { placing, placeLabel, stepVertex, isInTool } = editor
  // The last save's Undo would cover vertices, and a tap meant for one would take that save back.
  useEffect(() => dismissToast(), [])

  return (
    <Bar label={t('editing.editor')}>
      {editor.error && <Notice tone="error" message={editor.error} />}
      <BarHeading
        title={editor.title}
        status={placing.isLocating ? t('editing.locating') : editor.readout}
        closeLabel={t(isInTool ? 'common.cancel' : 'common.close')}
        onClose={editor.close}
      >
        <UndoButtons undo={editor.undo} redo={editor.redo} />
      </BarHeading>
      <Row gap="none" style={styles.tools}>
        <IconButton
          captioned
          icon={LocateFixed}
          label={t('editing.gps')}
          active={placing.isLocating}
          disabled={!placeLabel}
          onPress={placing.atGps}
        />
        <IconButton
          captioned
          icon={Keyboard}
          label={t('editing.coordinates')}
          disabled={!placeLabel}
          onPress={placing.atTyped}
        />
        {editor.deleteVertex && (
          <IconButton
            captioned
            icon={Eraser}
            label={t('editing.deleteVertex')}
            onPress={editor.deleteVertex}
          />
        )}
        <IconButton
          captioned
          icon={Magnet}
          label={t('editing.snap')}
          active={editor.snapping}
          onPress={editor.toggleSnapping}
        />
        <IconButton
          captioned
          icon={PencilRuler}
          label={t('editing.tools.title')}
          onPress={editor.openTools}
        />
      </Row>
      <Row gap="xs">
        {stepVertex && (
          <IconButton
            icon={ChevronLeft}
            label={t('editing.previousVertex')}
            onPress={() => stepVertex(-1)}
          />
        )}
        {stepVertex && (
          <IconButton
            icon={ChevronRight}
            label={t('editing.nextVertex')}
            onPress={() => stepVertex(1)}
          />
        )}
        <Row grow>
          {placeLabel && (
            <Button
              grow
              variant="secondary"
              label={placeLabel}
              onPress={placing.atCrosshair}
            />
          )}
          <Button
            grow
            label={t(isInTool ? 'common.done' : 'common.save')}
            busy={editor.isSaving}
            onPress={editor.finish}
          />
        </Row>
      </Row>
    </Bar>
  )
}
