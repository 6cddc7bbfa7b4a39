import type { ReactElement } from 'react'

import type { Manifest } from '/app/domain/exchange/models/Manifest'
import { isPresent } from '/app/domain/layers/models/LayerRecord'
import { byline } from '/app/view/Merge/byline'
import { t } from '/locales/translate'
import { Stack } from '/ui/Stack'
import { Text } from '/ui/Text'

export const PackageSummary = ({
  manifest
}: {
  manifest: Manifest
}): ReactElement => {
  const { kind, project, author, createdAt, layers, photos } = manifest
  const packed = layers.filter(
    ({ record, data }) =>
      isPresent(record) && (kind === 'project' || data?.file)
  )

  return (
    <Stack gap="xs">
      <Text role="heading" variant="title">
        {project.name}
      </Text>
      <Text>
        {[
          t(`exchange.kinds.${kind}`),
          t('projects.layerCount', { count: packed.length }),
          t('exchange.open.photos', { count: photos.length })
        ].join(' · ')}
      </Text>
      <Text variant="small" color="textSecondary">
        {byline({ author, time: createdAt })}
      </Text>
    </Stack>
  )
}
