import CircleDot from 'lucide-react-native/icons/circle-dot'
import CircleOff from 'lucide-react-native/icons/circle-off'
import Combine from 'lucide-react-native/icons/combine'
import Copy from 'lucide-react-native/icons/copy'
import Move from 'lucide-react-native/icons/move'
import PenLine from 'lucide-react-native/icons/pen-line'
import Scissors from 'lucide-react-native/icons/scissors'
import Spline from 'lucide-react-native/icons/spline'
import SquareMinus from 'lucide-react-native/icons/square-minus'
import SquarePlus from 'lucide-react-native/icons/square-plus'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'

import type { Sketch } from '/app/domain/editing/models/Sketch'
import {
  kindOf,
  listTools,
  type ToolName
} from '/app/domain/editing/services/shapeTools'
import { updateSettings, useSettings } from '/app/view/data'
import { t } from '/locales/translate'
import { Dialog } from '/ui/Dialog'
import type { Glyph } from '/ui/Icon'
import { List, ListItem } from '/ui/List'
import { Switch } from '/ui/Switch'

export type ToolChoice = ToolName | 'merge' | 'deleteFeature' | null

const ICONS: Record<ToolName, Glyph> = {
  move: Move,
  continue: PenLine,
  split: Scissors,
  reshape: Spline,
  addHole: CircleDot,
  removeHole: CircleOff,
  addPart: SquarePlus,
  removePart: SquareMinus,
  duplicate: Copy
}

interface ToolsDialogProps {
  sketch: Sketch
  isStored: boolean
  isChanged: boolean
  onAnswer: (choice: ToolChoice) => void
}

export const ToolsDialog = ({
  sketch,
  isStored,
  isChanged,
  onAnswer
}: ToolsDialogProps): ReactElement => {
  const { sharedBoundaries, trimOverlaps } = useSettings()
  const kind = kindOf(sketch)

  return (
    <Dialog title={t('editing.tools.title')} onClose={() => onAnswer(null)}>
      {isStored && kind !== 'point' && (
        <Switch
          label={t('editing.sharedBoundaries')}
          hint={t('editing.sharedBoundariesHint')}
          value={sharedBoundaries}
          onChange={value => updateSettings({ sharedBoundaries: value })}
        />
      )}
      {!isStored && kind === 'polygon' && (
        <Switch
          label={t('editing.trimOverlaps')}
          hint={t('editing.trimOverlapsHint')}
          value={trimOverlaps}
          onChange={value => updateSettings({ trimOverlaps: value })}
        />
      )}
      <List>
        {listTools(sketch, isStored).map(({ name, refusal }) => (
          <ListItem
            key={name}
            icon={ICONS[name]}
            title={t(`editing.tools.${name}`)}
            subtitle={refusal ? t(refusal) : undefined}
            disabled={refusal !== null}
            onPress={() => onAnswer(name)}
          />
        ))}
        {isStored && !sketch.isCopy && kind !== 'point' && (
          <ListItem
            icon={Combine}
            title={t('editing.tools.merge')}
            subtitle={
              isChanged ? t('editing.refused.saveChangesFirst') : undefined
            }
            disabled={isChanged}
            onPress={() => onAnswer('merge')}
          />
        )}
        {isStored && !sketch.isCopy && (
          <ListItem
            danger
            icon={Trash}
            title={t('editing.tools.deleteFeature')}
            onPress={() => onAnswer('deleteFeature')}
          />
        )}
      </List>
    </Dialog>
  )
}
