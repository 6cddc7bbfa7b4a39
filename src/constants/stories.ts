/** How long the camera takes from one slide to the next, in the app and in an exported page. */
export const FLIGHT_MS = 2000
