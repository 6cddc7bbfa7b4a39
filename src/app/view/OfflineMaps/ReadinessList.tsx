import type { ReactElement } from 'react'

import { isReady } from '/app/domain/offline/services/readiness'
import { t } from '/locales/translate'
import { Icon } from '/ui/Icon'
import { List, ListItem } from '/ui/List'
import { Notice } from '/ui/Notice'
import { TONES } from '/ui/tones'

import type { LayerReadiness } from './useOfflineMaps'

export const ReadinessList = ({
  rows
}: {
  rows: LayerReadiness[]
}): ReactElement => {
  const count = rows.filter(row => !isReady(row.readiness)).length
  if (rows.length === 0) return <Notice message={t('offline.ready.noLayers')} />

  return (
    <>
      <Notice
        tone={count === 0 ? 'success' : 'warning'}
        message={
          count === 0
            ? t('offline.ready.all')
            : t('offline.ready.some', { count })
        }
      />
      <List>
        {rows.map(({ layer, readiness }) => {
          const { glyph, ink } =
            TONES[isReady(readiness) ? 'success' : 'warning']
          return (
            <ListItem
              key={layer.id}
              leading={<Icon glyph={glyph} color={ink} />}
              title={layer.name}
              subtitle={t(`offline.ready.${readiness}`)}
            />
          )
        })}
      </List>
    </>
  )
}
