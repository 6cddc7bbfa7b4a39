import type { CustomRenderMethodInput, MapLibreMap } from 'maplibre-gl'
import { Matrix4, PerspectiveCamera, Vector3 } from 'three'

import { metresPerPoint } from '/geo/camera'
import { mercatorX, mercatorY } from '/geo/drawing/mercator'
import { longitudeNear } from '/geo/geometry/longitude'
import { mercatorPerMetre, worldMetres } from '/geo/solids/ellipsoid'
import type { LocalBox, SolidLook } from '/geo/solids/Solid'
import type { LonLat } from '/geo/types'

/**
 * The space that solids are drawn in: metres east, north and up from the middle of the map.
 * It moves with the map, so that what is in view has small numbers and meets the flat map.
 */
export class Frame {
  readonly camera = new PerspectiveCamera()
  lon = 0
  lat = 0
  /** On the ground at the middle of the view. */
  metresPerPoint = 1
  private readonly fromMercator = new Matrix4()

  constructor(readonly map: MapLibreMap) {
    this.camera.matrixAutoUpdate = false
    this.camera.updateMatrixWorld = () => undefined
  }

  follow({
    projectionMatrix,
    defaultProjectionData
  }: CustomRenderMethodInput): void {
    const { camera, map } = this
    const { lng: lon, lat } = map.getCenter()
    const zoom = map.getZoom()
    Object.assign(this, { lon, lat })
    this.metresPerPoint = metresPerPoint({ lat, zoom })

    const [east, north] = mercatorPerMetre(lat)
    const toMercator = new Matrix4()
      .makeScale(east, -north, 1 / worldMetres(lat))
      .setPosition(mercatorX(lon), mercatorY(lat), 0)
    this.fromMercator.copy(toMercator).invert()

    // The map's view is in screen points. Lighting and levels of detail need it in metres.
    const points = 1 / this.metresPerPoint
    camera.projectionMatrix
      .fromArray(projectionMatrix)
      .scale(new Vector3().setScalar(points))
    camera.projectionMatrixInverse.copy(camera.projectionMatrix).invert()
    camera.matrixWorldInverse
      .fromArray(defaultProjectionData.mainMatrix)
      .multiply(toMercator)
      .premultiply(camera.projectionMatrixInverse)
    camera.matrixWorld.copy(camera.matrixWorldInverse).invert()
  }

  /** From metres around a place, given as their share of the Web Mercator world on each axis. */
  around([lon, lat]: LonLat, height: number, perMetre: number[]): Matrix4 {
    const [east = 0, north = east] = perMetre
    const up = 1 / worldMetres(this.lat)
    return new Matrix4()
      .makeScale(east, -north, up)
      .setPosition(
        mercatorX(longitudeNear(lon, this.lon)),
        mercatorY(lat),
        height * up
      )
      .premultiply(this.fromMercator)
  }

  /** Stands a box on the ground, with its middle at the chosen place. */
  placing([least, greatest]: LocalBox, look: SolidLook): Matrix4 {
    const place: LonLat = [look.lon, look.lat]
    const ground = this.map.queryTerrainElevation(place) ?? 0
    return this.around(place, ground + look.lift, mercatorPerMetre(look.lat))
      .multiply(new Matrix4().makeRotationZ((-look.heading * Math.PI) / 180))
      .scale(new Vector3().setScalar(look.scale))
      .multiply(
        new Matrix4().makeTranslation(
          -(least[0] + greatest[0]) / 2,
          -(least[1] + greatest[1]) / 2,
          -least[2]
        )
      )
  }
}
