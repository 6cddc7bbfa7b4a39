"""The shortest path over lines, which join where they share a vertex."""

from pathlib import Path
from typing import Any

import geopandas as gpd
import networkx as nx
import numpy as np
import shapely

from gismap_engine import params
from gismap_engine.report import ToolError, progress
from gismap_engine.tools.features import Column, read_features, write_features
from gismap_engine.tools.globe import GEOD, WGS84, distances_m, wrapped


def nearest_on(starts: Any, ends: Any, place: params.Place) -> tuple[int, Any]:
    """The segment that is nearest to a place, and its nearest point."""
    east_scale = GEOD.line_length([0, 1e-4], [place[1]] * 2)
    north_scale = GEOD.line_length([0, 0], [abs(place[1]) - 1e-4, abs(place[1])])
    scale = np.array([east_scale, north_scale])
    offsets, steps = starts - place, ends - starts
    offsets[:, 0], steps[:, 0] = wrapped(offsets[:, 0]), wrapped(steps[:, 0])
    a, along = offsets * scale, steps * scale
    shares = np.nan_to_num(-(a * along).sum(1) / (along**2).sum(1)).clip(0, 1)
    index = int(np.argmin(((a + shares[:, None] * along) ** 2).sum(1)))
    point = starts[index] + shares[index] * steps[index]
    return index, (float(wrapped(point[0])), float(point[1]))


def shortest_path(given: params.ShortestPath) -> Path:
    lines = read_features("layer").shapes.to_crs(WGS84).to_numpy()
    vertices, parts = shapely.get_coordinates(
        shapely.get_parts(lines), return_index=True
    )
    is_segment = (parts[1:] == parts[:-1]) & (vertices[1:] != vertices[:-1]).any(1)
    starts, ends = vertices[:-1][is_segment], vertices[1:][is_segment]
    if len(starts) == 0:
        raise ToolError("The layer has no lines")

    (first, start), (last, end) = (
        nearest_on(starts, ends, place) for place in (given.start, given.end)
    )
    links = [(start, starts[first]), (start, ends[first])]
    links += [(end, starts[last]), (end, ends[last])]
    links += [(start, end)] if first == last else []
    starts = np.vstack([starts, *(link[0] for link in links)])
    ends = np.vstack([ends, *(link[1] for link in links)])

    graph = nx.Graph()
    edges = (map(tuple, starts.tolist()), map(tuple, ends.tolist()))
    graph.add_weighted_edges_from(zip(*edges, distances_m(starts, ends), strict=True))
    progress(0.6)
    try:
        length_m, path = nx.bidirectional_dijkstra(graph, start, end)
    except nx.NetworkXNoPath:
        raise ToolError("No lines connect the start to the end") from None
    if length_m == 0:
        raise ToolError("The start and the end are nearest to the same point")

    # The line carries on past the antimeridian, and not back around the world.
    lons, lats = np.array(path).T
    line = shapely.linestrings(np.unwrap(lons, period=360), lats)
    gaps = distances_m(np.array([given.start, given.end]), np.array([start, end]))
    return write_features(
        gpd.GeoSeries([line], crs=WGS84),
        [
            Column("length_m", "REAL", [length_m]),
            Column("start_gap_m", "REAL", gaps[:1]),
            Column("end_gap_m", "REAL", gaps[1:]),
        ],
    )
