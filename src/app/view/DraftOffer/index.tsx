import type { ReactElement } from 'react'
import { View } from 'react-native'

import { canResume } from '/app/domain/collecting/services/leftWork'
import { usePanels } from '/app/view/Map/stage'
import { useHasPanel } from '/app/view/Position/useHasPanel'
import { t } from '/locales/translate'
import { Button } from '/ui/Button'
import { Notice } from '/ui/Notice'

import { styles } from './styles'
import { useLeftWork, workDetail, workTitle } from './useLeftWork'

const Offer = (): ReactElement | null => {
  const panels = usePanels()
  const { items, resume, discard } = useLeftWork()
  const [work] = items
  if (!work) return null

  return (
    <View style={styles.offer}>
      <Notice tone="warning" title={workTitle(work)} message={workDetail(work)}>
        {items.length > 1 && (
          <Button
            variant="text"
            label={t('collecting.drafts.all', { total: items.length })}
            onPress={() => panels.open('observations', {})}
          />
        )}
        <Button
          variant="text"
          label={t('common.discard')}
          onPress={() => discard(work)}
        />
        {canResume(work) && (
          <Button
            label={t('collecting.drafts.resume')}
            onPress={() => resume(work)}
          />
        )}
      </Notice>
    </View>
  )
}

/** Offers back the newest unsaved work, whenever the map has nothing else open. */
export const DraftOffer = (): ReactElement | null =>
  useHasPanel() ? null : <Offer />
