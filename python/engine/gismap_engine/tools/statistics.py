"""Clark and Evans's nearest-neighbour index, and Getis and Ord's Gi*."""

from pathlib import Path
from typing import Any

import geopandas as gpd
import numpy as np
import pandas as pd
import shapely
from scipy.spatial import KDTree
from scipy.special import ndtr

from gismap_engine import params
from gismap_engine.report import ToolError, progress
from gismap_engine.tools.features import (
    Column,
    has_shape,
    read_features,
    write_features,
)
from gismap_engine.tools.globe import (
    GEOD,
    WGS84,
    centroids,
    chord_of,
    distances_m,
    eastward,
    in_space,
)

SIDE_STEPS = 256
POINTS_AT_ONCE = 500


def p_value(z_score: Any) -> Any:
    return 2 * ndtr(-np.abs(z_score))


def lon_lat(points: gpd.GeoSeries) -> Any:
    if len(points) < 3:
        raise ToolError("The tool needs at least 3 features with a place and a value")
    return shapely.get_coordinates(points.to_crs(WGS84).to_numpy())


def study_area(points: gpd.GeoSeries) -> gpd.GeoSeries:
    """The box around the points, in their own CRS."""
    places = shapely.get_coordinates(points.to_numpy())
    places = eastward(places) if points.crs.is_geographic else places
    if np.ptp(places, axis=0).min() == 0:
        raise ToolError("The points lie on one line, so they cover no area")
    box = shapely.box(*places.min(0), *places.max(0))
    step = np.ptp(places, axis=0).max() / SIDE_STEPS
    return gpd.GeoSeries([box.segmentize(step)], crs=points.crs)


def nearest_neighbor(_: params.OfLayer) -> Path:
    shapes = read_features("layer").shapes
    points = centroids(shapes[has_shape(shapes)])
    places = lon_lat(points)
    area = study_area(points)
    area_m2 = abs(GEOD.geometry_area_perimeter(area.to_crs(WGS84).iloc[0])[0])

    tree = KDTree(in_space(places))
    nearest = tree.query(tree.data, k=2)[1][:, 1]
    count = len(places)
    observed = distances_m(places, places[nearest]).mean()
    expected = 0.5 / np.sqrt(count / area_m2)
    z_score = (observed - expected) / (0.26136 / np.sqrt(count**2 / area_m2))
    figures = {
        "nn_index": observed / expected,
        "z_score": z_score,
        "p_value": p_value(z_score),
        "observed_m": observed,
        "expected_m": expected,
        "area_m2": area_m2,
    }
    columns = [Column(name, "REAL", [float(value)]) for name, value in figures.items()]
    return write_features(area, [*columns, Column("points", "INTEGER", [count])])


def band_sums(tree: Any, values: Any, reach: float) -> tuple[Any, Any]:
    """For each point, how many lie within reach, itself too, and their values' sum."""
    counts, sums = np.zeros(tree.n, int), np.zeros(tree.n)
    for start in range(0, tree.n, POINTS_AT_ONCE):
        progress(start / tree.n)
        # The tree's own order keeps each block close together.
        block = tree.indices[start : start + POINTS_AT_ONCE]
        points = tree.data[block]
        pairs = KDTree(points).sparse_distance_matrix(
            tree, reach, output_type="ndarray"
        )
        counts[block] = np.bincount(pairs["i"])
        sums[block] = np.bincount(pairs["i"], values[pairs["j"]])
    return counts, sums


def hotspot(given: params.Hotspot) -> Path:
    layer = read_features("layer")
    values = pd.to_numeric(layer.column(given.field).values).astype(float)
    kept = has_shape(layer.shapes) & np.isfinite(values)
    tree = KDTree(in_space(lon_lat(centroids(layer.shapes[kept]))))
    values = values[kept]
    if np.ptp(values) == 0:
        raise ToolError("All the values are the same, so no place stands out")

    reach = (
        chord_of(given.distance_m)
        if given.distance_m
        else tree.query(tree.data, k=2)[0].max() + 1e-3
    )
    counts, sums = band_sums(tree, values - values.mean(), reach)
    spread = values.std() * np.sqrt(counts * (tree.n - counts) / (tree.n - 1))
    z_scores = sums / np.where(spread > 0, spread, np.nan)
    p_values = p_value(z_scores)
    levels = np.sign(z_scores) * sum(p_values < limit for limit in (0.1, 0.05, 0.01))
    return write_features(
        layer.shapes[kept],
        [
            *layer.rows(kept),
            Column("gi_z", "REAL", z_scores),
            Column("gi_p", "REAL", p_values),
            Column("gi_neighbors", "INTEGER", counts - 1),
            Column("gi_bin", "INTEGER", levels),
        ],
    )
