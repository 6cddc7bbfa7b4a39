"""Buffers in true metres: each shape is buffered on an equidistant plane of its own."""

from pathlib import Path
from typing import Any

import geopandas as gpd
import numpy as np
import shapely

from gismap_engine import params
from gismap_engine.report import progress
from gismap_engine.tools.features import has_shape, read_features, write_shaped
from gismap_engine.tools.globe import (
    GEOD,
    METRES_A_DEGREE,
    WGS84,
    cut_at_antimeridian,
    distances_m,
    wrapped,
)
from gismap_engine.tools.vector import repaired

QUARTER_SEGMENTS = 16
# Within this of its centre, the plane's scale is true to 0.04%.
REACH_M = 300_000


def edge_length_m(distance_m: float) -> float:
    """An edge this long bends by about a thousandth of the distance between planes."""
    return max(100, 225 * float(np.sqrt(abs(distance_m))))


def ring_to_globe(ring: Any, lon: float, lat: float) -> Any:
    x, y = shapely.get_coordinates(ring).T
    lons, lats, _ = GEOD.fwd(
        np.full_like(x, lon),
        np.full_like(x, lat),
        np.degrees(np.arctan2(x, y)),
        np.hypot(x, y),
    )
    lons = np.unwrap(lon + wrapped(lons - lon), period=360)
    if abs(lons[-1] - lons[0]) > 180:
        pole = np.copysign(90, lat)
        lons, lats = np.r_[lons, lons[-1], lons[0]], np.r_[lats, pole, pole]
    outline = shapely.polygons(np.column_stack([lons, lats]))
    return cut_at_antimeridian(
        shapely.make_valid(outline, method="structure", keep_collapsed=False)
    )


def buffer_nearby(shape: Any, distance_m: float) -> Any:
    lon, lat = shapely.get_coordinates(shape)[0]

    def to_plane(coordinates: Any) -> Any:
        centre = np.full_like(coordinates, (lon, lat))
        bearings, _, lengths = GEOD.inv(*centre.T, *coordinates.T)
        angles = np.radians(bearings)
        return np.column_stack([lengths * np.sin(angles), lengths * np.cos(angles)])

    flat = shapely.transform(shape, to_plane).buffer(distance_m, QUARTER_SEGMENTS)
    polygons = []
    for part in shapely.get_parts(flat.segmentize(edge_length_m(distance_m))):
        rings = [ring_to_globe(ring, lon, lat) for ring in shapely.get_rings(part)]
        if rings:
            holes = rings[1:]
            polygons.append(rings[0] - shapely.union_all(holes) if holes else rings[0])
    return polygons[0] if len(polygons) == 1 else shapely.union_all(polygons)


def short_pieces(shape: Any) -> list[Any]:
    """The points, lines and outlines of a shape, in stretches that fit a plane."""
    if hasattr(shape, "geoms"):
        return [piece for part in shape.geoms for piece in short_pieces(part)]
    if shape.geom_type == "Polygon":
        return short_pieces(shape.boundary)
    path = shapely.get_coordinates(shape)
    if len(path) < 2:
        return [shape] if len(path) else []
    stretches = np.cumsum(distances_m(path[:-1], path[1:])) // REACH_M
    starts = np.r_[0, np.flatnonzero(np.diff(stretches)) + 1]
    ends = np.r_[starts[1:], len(path) - 1]
    return [
        shapely.LineString(path[a : b + 1]) for a, b in zip(starts, ends, strict=True)
    ]


def buffer_shape(shape: Any, distance_m: float) -> Any:
    coordinates = shapely.get_coordinates(shape)
    first = np.full_like(coordinates, coordinates[0])
    if distances_m(first, coordinates).max() <= REACH_M:
        return buffer_nearby(shape, distance_m)
    band = shapely.union_all(
        [buffer_nearby(piece, abs(distance_m)) for piece in short_pieces(shape)]
    )
    inside = cut_at_antimeridian(shape.buffer(0))
    return inside | band if distance_m > 0 else inside - band


def buffer(given: params.Buffer) -> Path:
    layer = read_features("layer")
    kept = has_shape(layer.shapes)
    crs = layer.shapes.crs
    unit_m = (
        METRES_A_DEGREE
        if crs.is_geographic
        else crs.axis_info[0].unit_conversion_factor
    )
    shapes = repaired(layer.shapes[kept].force_2d())
    shapes = shapes.segmentize(edge_length_m(given.distance_m) / unit_m).to_crs(WGS84)
    buffers = []
    for index, shape in enumerate(shapes):
        buffers.append(
            None if shape.is_empty else buffer_shape(shape, given.distance_m)
        )
        if index % 500 == 0:
            progress(index / len(shapes))
    return write_shaped(gpd.GeoSeries(buffers, crs=WGS84).to_crs(crs), layer.rows(kept))
