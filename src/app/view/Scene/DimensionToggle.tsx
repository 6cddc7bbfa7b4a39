import type { ReactElement } from 'react'

import { useStyles } from '/app/theme'
import { MOST_CHROME_SCALE } from '/app/theme'
import { useStage } from '/app/view/Map/stage/contexts'
import { makeStyles } from '/app/view/Map/styles'
import { t } from '/locales/translate'
import { useSignal } from '/ui/signal'
import { Text } from '/ui/Text'
import { Touchable } from '/ui/Touchable'

/** Names the view that it leads to. */
export const DimensionToggle = (): ReactElement | null => {
  const styles = useStyles(makeStyles)
  const { wants3d, overlays } = useStage()
  const is3d = useSignal(wants3d)
  if (Object.keys(useSignal(overlays)).length > 0) return null

  return (
    <Touchable
      aria-label={t(is3d ? 'scene.toggle.to2d' : 'scene.toggle.to3d')}
      onPress={() => wants3d.set(!is3d)}
      style={styles.compass}
    >
      <Text variant="strong" maxFontSizeMultiplier={MOST_CHROME_SCALE}>
        {t(is3d ? 'scene.toggle.short2d' : 'scene.toggle.short3d')}
      </Text>
    </Touchable>
  )
}
