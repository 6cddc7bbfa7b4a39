type UpdateListener = (start: () => void) => void

const watch = (
  registration: ServiceWorkerRegistration,
  onUpdate: UpdateListener
): void => {
  const offerWaiting = (): void => {
    const { waiting, active } = registration
    if (!waiting || !active) return
    // Whichever tab starts the update, none may go on with the old version's files gone.
    waiting.addEventListener('statechange', () => {
      if (waiting.state === 'activated') location.reload()
    })
    onUpdate(() => waiting.postMessage('takeOver'))
  }
  const awaitInstalling = (): void => {
    const { installing } = registration
    installing?.addEventListener('statechange', () => {
      if (installing.state === 'installed') offerWaiting()
    })
  }
  offerWaiting()
  awaitInstalling()
  registration.addEventListener('updatefound', awaitInstalling)
}

/** Has the service worker keep every file of the app, and tells when it has kept a newer version. */
export const keepAppOffline = (onUpdate: UpdateListener): void => {
  // Absent on plain HTTP and in some private windows, where the app works while it is online.
  if (!('serviceWorker' in navigator)) return
  navigator.serviceWorker
    .register('./serviceWorker.js')
    .then(registration => watch(registration, onUpdate))
    // The next start tries again.
    .catch(() => undefined)
}
