import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { Image } from 'react-native'

import { contentFolder } from '/app/domain/exchange/models/Manifest'
import type { PreparedMerge } from '/app/domain/exchange/models/Merge'
import { findPhoto } from '/app/domain/exchange/services/photoFolder'
import { useStyles } from '/app/theme'
import { photos } from '/libs/photos'
import { Row } from '/ui/Stack'

import { makeStyles } from './styles'

interface VersionPhotosProps {
  prepared: PreparedMerge
  names: string[]
}

export const VersionPhotos = ({
  prepared: { projectId, received },
  names
}: VersionPhotosProps): ReactElement => {
  const styles = useStyles(makeStyles)
  const { data: addresses = [] } = useQuery({
    queryKey: ['mergePhotos', received.folder, names],
    queryFn: () =>
      Promise.all(
        names.map(async name =>
          photos.thumbnailUri(
            await findPhoto(projectId, contentFolder(received), name)
          )
        )
      )
  })

  return (
    <Row wrap gap="xs">
      {addresses.map((uri, index) => (
        <Image
          key={index}
          source={{ uri }}
          resizeMethod="resize"
          style={styles.photo}
        />
      ))}
    </Row>
  )
}
