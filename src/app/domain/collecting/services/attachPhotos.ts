import { storePhoto } from '/app/domain/photos/services'
import { files } from '/libs/files'
import type { NamedFile } from '/libs/files/types'

/** A photo is announced only once its file is safe, so a form never names a missing one. */
export const attachPhotos = async (
  projectId: string,
  staged: NamedFile[],
  onStored: (name: string) => void
): Promise<void> => {
  for (const file of staged) {
    onStored(await storePhoto(projectId, file))
    await files.remove(file.path)
  }
}
