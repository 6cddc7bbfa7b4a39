import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'

import {
  canKeepBoth,
  type Choice,
  type Conflict,
  type PreparedMerge
} from '/app/domain/exchange/models/Merge'
import {
  conflictHeading,
  versionText
} from '/app/domain/exchange/services/conflictText'
import type { Layer } from '/app/domain/layers/models/Layer'
import { useStyles } from '/app/theme'
import { useSettings } from '/app/view/data'
import { LayerSwatch } from '/app/view/Legend/LayerSwatch'
import { t } from '/locales/translate'
import { Chip } from '/ui/Chip'
import { Icon } from '/ui/Icon'
import { Row, Stack } from '/ui/Stack'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

import { byline } from './byline'
import { makeStyles } from './styles'
import { VersionPhotos } from './VersionPhotos'

const SIDES = ['mine', 'theirs'] as const

interface ConflictChoiceProps {
  conflict: Conflict
  prepared: PreparedMerge
  /** Absent for a layer that is not in the project. */
  layer: Layer | undefined
  chosen: Choice | undefined
  onChoose: (choice: Choice) => void
}

/** Two versions side by side. */
export const ConflictChoice = ({
  conflict,
  prepared,
  layer,
  chosen,
  onChoose
}: ConflictChoiceProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const context = { table: layer?.table ?? null, units: useSettings().units }
  const { title, subtitle } = conflictHeading(conflict, context)

  return (
    <Stack
      gap="s"
      role="radiogroup"
      aria-label={[title, subtitle].filter(Boolean).join(', ')}
    >
      <Stack gap="none">
        <Text variant="label">{title}</Text>
        {!!subtitle && (
          <Text variant="small" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </Stack>
      <Row style={styles.versions}>
        {SIDES.map(side => (
          <Touchable
            key={side}
            role="radio"
            aria-checked={side === chosen}
            onPress={() => onChoose(side)}
            style={[styles.version, side === chosen && styles.chosen]}
          >
            <Row>
              <Text
                variant="label"
                color="textSecondary"
                style={styles.sideName}
              >
                {t(`exchange.sides.${side}`)}
              </Text>
              <Icon
                glyph={side === chosen ? CircleCheck : Circle}
                color={side === chosen ? 'primary' : 'fieldBorder'}
                size={20}
              />
            </Row>
            <Text numberOfLines={side === chosen ? 60 : 8}>
              {versionText(conflict, side, context)}
            </Text>
            {conflict.kind === 'style' && layer && (
              <LayerSwatch layer={{ ...layer, style: conflict[side].value }} />
            )}
            {conflict.kind === 'feature' && conflict.slot === 'photos' && (
              <VersionPhotos
                prepared={prepared}
                names={conflict[side].value?.photos ?? []}
              />
            )}
            {!!conflict[side].time && (
              <Text variant="caption" color="textSecondary">
                {byline(conflict[side])}
              </Text>
            )}
          </Touchable>
        ))}
      </Row>
      {canKeepBoth(conflict) && (
        <Chip
          role="radio"
          label={t('exchange.sides.both')}
          selected={chosen === 'both'}
          onPress={() => onChoose('both')}
        />
      )}
    </Stack>
  )
}
