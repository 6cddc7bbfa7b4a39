import { stageBrowserFiles } from '/libs/filePicker/browserFiles'

import type { IncomingFiles } from './types'

export const incomingFiles: IncomingFiles = {
  listen: ({ onFiles, onHover }) => {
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
    return () => listening.abort()
  }
}
