import { stageBrowserFiles } from '/libs/filePicker/browserFiles'

import { takeHandedFiles } from './takeHandedFiles'
import type { IncomingFiles } from './types'

export const incomingFiles: IncomingFiles = {
  listen: ({ onFiles, onError, onHover }) => {
    const listening = new AbortController()
    const onFileDrag = (
      name: 'dragover' | 'dragleave' | 'drop',
      handle: (event: DragEvent) => void
    ): void =>
      addEventListener(
        name,
        event => {
          if (!event.dataTransfer?.types.includes('Files')) return
          // The browser would otherwise leave the app to show the file.
          event.preventDefault()
          handle(event)
        },
        listening
      )

    onFileDrag('dragover', () => onHover?.(true))
    onFileDrag('dragleave', event => onHover?.(event.relatedTarget !== null))
    onFileDrag('drop', event => {
      onHover?.(false)
      onFiles(stageBrowserFiles([...(event.dataTransfer?.files ?? [])]))
    })

    takeHandedFiles().then(files => files.length > 0 && onFiles(files), onError)
    return () => listening.abort()
  }
}
