import type { Camera } from '/geo/camera'

interface Traits {
  height: number
  camera: Camera | null
  /** Together these three are the page. The document changes whenever it must be drawn anew. */
  _page: string
  _data: string
  _document: string
}

/** The part of anywidget's model that is used here. */
interface Model {
  get: <Name extends keyof Traits>(name: Name) => Traits[Name]
  set: <Name extends keyof Traits>(name: Name, value: Traits[Name]) => void
  save_changes: () => void
  on: (event: string, listener: () => void) => void
}

/** One cell often makes several changes in a row. */
const GATHER_MS = 100

const render = ({
  model,
  el
}: {
  model: Model
  el: HTMLElement
}): (() => void) => {
  const frame = document.createElement('iframe')
  // With an origin of its own, the page can reach neither Jupyter nor the kernel.
  frame.sandbox.add('allow-scripts')
  frame.title = 'GIS Map'
  frame.style.cssText = 'display: block; width: 100%; border: 0'
  let timer: ReturnType<typeof setTimeout> | undefined
  // A page that is about to be replaced must not undo a camera that Python has set.
  let isCurrent = false

  const resize = (): void => {
    frame.style.height = `${model.get('height')}px`
  }
  const reload = (): void => {
    isCurrent = false
    frame.onload = null
    clearTimeout(timer)
    timer = setTimeout(() => {
      frame.onload = () => (isCurrent = true)
      frame.srcdoc =
        model.get('_page') + model.get('_data') + model.get('_document')
    }, GATHER_MS)
  }
  const hear = ({ source, data }: MessageEvent<Camera>): void => {
    if (source !== frame.contentWindow || !isCurrent) return
    model.set('camera', data)
    model.save_changes()
  }

  model.on('change:height', resize)
  model.on('change:_document', reload)
  addEventListener('message', hear)
  resize()
  reload()
  el.append(frame)
  return () => {
    clearTimeout(timer)
    removeEventListener('message', hear)
  }
}

// anywidget asks for a default export.
export default { render }
