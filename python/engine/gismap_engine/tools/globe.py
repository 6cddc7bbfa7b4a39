"""Measures on the WGS 84 ellipsoid."""

from typing import Any

import geopandas as gpd
import numpy as np
import shapely
from pyproj import Geod, Transformer

WGS84 = "EPSG:4326"
GEOD = Geod(ellps="WGS84")
MEAN_RADIUS_M = 6_371_008.8
METRES_A_DEGREE = 111_320


def in_space(lon_lat: Any) -> Any:
    """Earth-centred metres, where a k-d tree knows no antimeridian and no pole."""
    to_space = Transformer.from_crs(WGS84, "EPSG:4978", always_xy=True)
    lons, lats = lon_lat.T
    return np.column_stack(to_space.transform(lons, lats, np.zeros_like(lons)))


def chord_of(distance_m: float) -> float:
    return float(2 * MEAN_RADIUS_M * np.sin(distance_m / (2 * MEAN_RADIUS_M)))


def distances_m(starts: Any, ends: Any) -> Any:
    return GEOD.inv(*starts.T, *ends.T)[2]


def wrapped(longitudes: Any) -> Any:
    return np.where(abs(longitudes) <= 180, longitudes, (longitudes + 180) % 360 - 180)


def eastward(coordinates: Any) -> Any:
    """Longitudes from 0 to 360, if that brings them closer together."""
    moved = coordinates.copy()
    moved[moved[:, 0] < 0, 0] += 360
    is_closer = np.ptp(moved[:, 0]) < 180 < np.ptp(coordinates[:, 0])
    return moved if is_closer else coordinates


def centroids(shapes: gpd.GeoSeries) -> gpd.GeoSeries:
    """In the plane of the layer's CRS, with parts across the antimeridian together."""
    centres = shapely.centroid(shapes.to_numpy())
    if shapes.crs.is_geographic:
        west, _, east, _ = shapely.bounds(shapes.to_numpy()).T
        for index in np.flatnonzero(east - west > 180):
            centre = shapely.transform(shapes.iloc[index], eastward).centroid
            centres[index] = shapely.Point(wrapped(centre.x), centre.y)
    return gpd.GeoSeries(centres, crs=shapes.crs)


def cut_at_antimeridian(shape: Any) -> Any:
    west, _, east, _ = shape.bounds
    if shape.is_empty or (west >= -180 and east <= 180):
        return shape
    pieces = [
        shapely.affinity.translate(
            shape & shapely.box(shift - 180, -90, shift + 180, 90), -shift
        )
        for shift in (-360, 0, 360)
    ]
    dimension = shapely.get_dimensions(shape)
    return shapely.union_all([of_dimension(piece, dimension) for piece in pieces])


def of_dimension(shape: Any, dimension: int) -> Any:
    """Without the lines and points that are left where shapes only touch."""
    if shape.geom_type != "GeometryCollection":
        return shape if shapely.get_dimensions(shape) == dimension else None
    parts = [of_dimension(part, dimension) for part in shape.geoms]
    return shapely.union_all(parts)
