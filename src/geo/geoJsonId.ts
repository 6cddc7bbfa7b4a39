/** The field that holds each GeoJSON feature's own `id`, and that an export turns back into it. */
export const GEOJSON_ID_FIELD = '_feature_id'
