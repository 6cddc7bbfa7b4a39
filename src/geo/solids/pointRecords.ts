/**
 * A stored cloud is a run of 16-byte records in random order, so that any first part is an even
 * sample. Each has east, north and height as 32-bit floats, then red, green, blue and class as
 * bytes. East and north are Web Mercator, scaled to be metres at the cloud's origin.
 */
export const POINT_BYTES = 16
export const POINT_FLOATS = 4
export const POINT_COLOR_OFFSET = 12
