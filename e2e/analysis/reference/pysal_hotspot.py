"""Prints PySAL's Gi* z-scores for a file's points, a field and a distance in metres."""

import json
import sys

import geopandas as gpd
import numpy as np
from esda import G_Local
from libpysal.weights import W
from pyproj import Geod

path, field, distance_m = sys.argv[1], sys.argv[2], float(sys.argv[3])
points = gpd.read_file(path).to_crs(4326)
lons, lats = (
    np.meshgrid(points.geometry.x, points.geometry.x),
    np.meshgrid(points.geometry.y, points.geometry.y),
)
is_near = Geod(ellps="WGS84").inv(lons[0], lats[0], lons[1], lats[1])[2] <= distance_m
np.fill_diagonal(is_near, False)
weights = W(
    {index: np.flatnonzero(row).tolist() for index, row in enumerate(is_near)},
    silence_warnings=True,
)
scores = G_Local(points[field].astype(float), weights, "B", permutations=0, star=True)
print(json.dumps(scores.Zs.tolist()))
