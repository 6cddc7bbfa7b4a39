export interface Compass {
  /**
   * Reports where the top of the screen points, in degrees clockwise from magnetic north.
   * It never reports on a device with no compass. Gives the function that stops the watch.
   */
  watch: (onHeading: (headingDeg: number) => void) => () => void
}
