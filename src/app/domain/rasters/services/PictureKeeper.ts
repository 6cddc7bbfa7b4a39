import type { RasterLayer } from '/app/domain/rasters/models/RasterLayer'
import type { Frame, Painting } from '/engine/jobs/types/rasters'

import { type RasterPicture, removePictures, renderFrames } from './pictures'

export interface WantedPictures {
  layer: RasterLayer
  frames: Frame[]
  painting: Painting
}

interface Listeners {
  onPictures: (pictures: RasterPicture[]) => void
  onError: (error: unknown) => void
  /** A request to the layer's server failed. */
  onFault: () => void
}

/** Stopping a job ends its worker, with all that it has decoded, so a quick one is left to finish. */
const PATIENCE_MS = 4000
/** The map may still be loading a picture that has been replaced. */
const KEPT_TURNS = 3

/** Draws one view of a raster at a time, and then the latest that was asked for meanwhile. */
export class PictureKeeper {
  private next: WantedPictures | null = null
  private running: { since: number; stop: AbortController } | null = null
  private readonly drawn: RasterPicture[][] = []

  constructor(private readonly listeners: Listeners) {}

  want(wanted: WantedPictures): void {
    this.next = wanted
    if (!this.running) void this.work()
    else if (Date.now() - this.running.since > PATIENCE_MS)
      this.running.stop.abort()
  }

  close(): void {
    this.next = null
    this.running?.stop.abort()
    removePictures(this.drawn.splice(0).flat())
  }

  private async work(): Promise<void> {
    const { onPictures, onError, onFault } = this.listeners
    while (this.next) {
      const { layer, frames, painting } = this.next
      const stop = new AbortController()
      const { signal } = stop
      this.next = null
      this.running = { since: Date.now(), stop }
      try {
        const pictures = await renderFrames(layer, frames, {
          painting,
          signal,
          onFault
        })
        this.drawn.unshift(pictures)
        removePictures(this.drawn.splice(KEPT_TURNS).flat())
        onPictures(pictures)
      } catch (error) {
        if (!signal.aborted) onError(error)
      }
    }
    this.running = null
  }
}
