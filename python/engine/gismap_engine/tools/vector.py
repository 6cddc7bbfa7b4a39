"""Clip, dissolve, intersect and centroid, in the CRS of the first layer."""

from pathlib import Path
from typing import Any

import geopandas as gpd
import numpy as np
import pandas as pd
import shapely

from gismap_engine import params
from gismap_engine.report import progress
from gismap_engine.tools.features import (
    Column,
    Features,
    has_shape,
    read_features,
    write_shaped,
)
from gismap_engine.tools.globe import WGS84, centroids, of_dimension

MARGIN_DEGREES = 5


def repaired(shapes: gpd.GeoSeries) -> gpd.GeoSeries:
    fixed = shapes.copy()
    broken = ~shapes.is_valid
    fixed[broken] = shapes[broken].make_valid(method="structure", keep_collapsed=False)
    return fixed


def moved_onto(shapes: gpd.GeoSeries, others: gpd.GeoSeries) -> gpd.GeoSeries:
    """Valid and in the CRS of `shapes`, less what is too far off for that grid."""
    if others.crs != shapes.crs and shapes.crs.is_projected:
        near = shapely.box(*shapes.to_crs(WGS84).total_bounds)
        near = near.buffer(MARGIN_DEGREES, join_style="mitre")
        others = repaired(others.to_crs(WGS84))
        beyond = ~others.covered_by(near)
        others[beyond] = others[beyond].intersection(near).segmentize(1)
    return repaired(others.to_crs(shapes.crs)).force_2d()


def overlaps(shapes: gpd.GeoSeries, others: gpd.GeoSeries) -> tuple[Any, Any, Any]:
    """Each pair that meets: the two positions, and the piece that they share."""
    shapes, others = repaired(shapes), moved_onto(shapes, others)
    left, right = others.sindex.query(shapes, predicate="intersects", sort=True)
    progress(0.4)
    whole = shapes.to_numpy()[left]
    cut = shapely.intersection(whole, others.to_numpy()[right])
    pieces = list(map(of_dimension, cut, shapely.get_dimensions(whole)))
    progress(0.8)
    return left, right, gpd.GeoSeries(pieces, crs=shapes.crs)


def clip(_: params.Clip) -> Path:
    layer, mask = read_features("layer"), read_features("mask").shapes
    crs = layer.shapes.crs
    outline = gpd.GeoSeries([moved_onto(layer.shapes, mask).union_all()], crs=crs)
    kept, _mask, pieces = overlaps(layer.shapes, outline)
    return write_shaped(pieces, layer.rows(kept))


def intersect(_: params.Intersect) -> Path:
    layer, overlay = read_features("layer"), read_features("overlay")
    left, right, pieces = overlaps(layer.shapes, overlay.shapes)
    return write_shaped(pieces, layer.rows(left) + overlay.rows(right))


def dissolve(given: params.Dissolve) -> Path:
    whole = read_features("layer")
    kept = has_shape(whole.shapes)
    layer = Features(whole.shapes[kept].reset_index(drop=True), whole.rows(kept))
    by = [] if given.field is None else [layer.column(given.field)]
    keys = by[0].values if by else np.zeros(len(layer.shapes))
    groups, _ = pd.factorize(keys, use_na_sentinel=False)
    _, firsts, counts = np.unique(groups, return_index=True, return_counts=True)
    merged = gpd.GeoDataFrame(geometry=repaired(layer.shapes.force_2d())).dissolve(
        groups
    )
    columns = layer._replace(columns=by).rows(firsts)
    return write_shaped(merged.geometry, [*columns, Column("count", "INTEGER", counts)])


def centroid(_: params.OfLayer) -> Path:
    layer = read_features("layer")
    return write_shaped(centroids(layer.shapes), layer.columns)
