/* gismap-plugin
{
  "apiVersion": 1,
  "id": "org.example.survey-helpers",
  "name": "Survey helpers",
  "version": "1.0.0",
  "description": "Numbers features from north to south, and draws the box around a layer.",
  "permissions": ["layers", "features", "edit"],
  "commands": [
    {
      "id": "number",
      "title": "Number from north to south",
      "params": [
        { "id": "layerId", "type": "layer", "label": "Layer" },
        { "id": "field", "type": "text", "label": "Field", "hint": "The name of the field to fill" },
        { "id": "first", "type": "number", "label": "First number" }
      ]
    },
    {
      "id": "box",
      "title": "Draw the bounding box",
      "params": [{ "id": "layerId", "type": "layer", "label": "Layer" }]
    }
  ]
}
*/
/* global gismap */

const positionsOf = geometry => {
  if (!geometry) return []
  if (geometry.geometries) return geometry.geometries.flatMap(positionsOf)
  const walk = part =>
    typeof part[0] === 'number' ? [part] : part.flatMap(walk)
  return walk(geometry.coordinates)
}

export const number = ({ layerId, field, first }) => {
  const placed = []
  for (const { id, geometry } of gismap.features(layerId)) {
    const [start] = positionsOf(geometry)
    if (start) placed.push({ id, latitude: start[1] })
  }
  const edits = placed
    .sort((a, b) => b.latitude - a.latitude)
    .map(({ id }, index) => ({
      action: 'update',
      id,
      properties: { [field.trim()]: first + index }
    }))
  return { type: 'edits', layerId, edits }
}

export const box = ({ layerId }) => {
  const { name, featureCount } = gismap.layers.find(({ id }) => id === layerId)
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity]
  for (const { geometry } of gismap.features(layerId)) {
    for (const [lon, lat] of positionsOf(geometry)) {
      west = Math.min(west, lon)
      east = Math.max(east, lon)
      south = Math.min(south, lat)
      north = Math.max(north, lat)
    }
  }
  if (!(west < east && south < north))
    return { type: 'message', text: `${name} covers no area.` }

  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south]
  ]
  const feature = {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [ring] },
    properties: { features: featureCount }
  }
  return { type: 'layer', name: `Box of ${name}`, features: [feature] }
}
