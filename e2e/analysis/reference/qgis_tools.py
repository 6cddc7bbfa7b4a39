"""Runs QGIS's own algorithms on sample files, and measures how far our outputs are from theirs.

Takes JSON: `algorithm`, its `parameters`, and `outputs`, our GeoPackages. A parameter that is a
file is opened, in `crs` if that is given. Prints one comparison an output.
"""

import json
import os
import sys

from qgis.analysis import QgsNativeAlgorithms
from qgis.core import (
    NULL,
    QgsApplication,
    QgsCoordinateReferenceSystem,
    QgsFeatureRequest,
    QgsGeometry,
    QgsProcessingContext,
    QgsProcessingFeedback,
    QgsProject,
    QgsVectorLayer,
)

case = json.loads(sys.argv[1])
application = QgsApplication([], False)
application.initQgis()
application.processingRegistry().addProvider(provider := QgsNativeAlgorithms())
QgsProject.instance().setCrs(QgsCoordinateReferenceSystem("EPSG:4326"))
QgsProject.instance().setEllipsoid("EPSG:7030")
context = QgsProcessingContext()
context.setProject(QgsProject.instance())
context.setInvalidGeometryCheck(QgsFeatureRequest.GeometryNoCheck)


def run(name, parameters):
    algorithm = application.processingRegistry().createAlgorithmById(f"native:{name}")
    results, is_done = algorithm.run(
        {"OUTPUT": "memory:", **parameters}, context, QgsProcessingFeedback(), {}, False
    )
    assert is_done, name
    return (
        context.takeResultLayer(results["OUTPUT"]) if "OUTPUT" in results else results
    )


def open_layer(path):
    layer = QgsVectorLayer(path)
    assert layer.isValid(), path
    if not layer.crs().isValid():
        layer.setCrs(QgsCoordinateReferenceSystem("EPSG:4326"))
    if "crs" in case:
        layer = run("reprojectlayer", {"INPUT": layer, "TARGET_CRS": case["crs"]})
    return layer


def by_key(layer):
    """The shapes, listed under the values of the case's `keys`."""
    rows = {}
    for feature in layer.getFeatures():
        if not feature.geometry().isEmpty():
            values = (feature[name] for name in case["keys"])
            key = tuple(None if value == NULL else value for value in values)
            rows.setdefault(key, []).append(feature.geometry().makeValid())
    return rows


def gap(ours, theirs):
    """Of polygons, the share of area that differs. Of others, the distance in CRS units."""
    ours, theirs = QgsGeometry.unaryUnion(ours), QgsGeometry.unaryUnion(theirs)
    if theirs.area() > 0:
        return ours.symDifference(theirs).area() / theirs.area()
    if theirs.length() > 0:
        return max(
            a.distance(QgsGeometry(vertex))
            for a, b in [(ours, theirs), (theirs, ours)]
            for vertex in b.vertices()
        )
    return ours.hausdorffDistance(theirs)


def compare(path, expected):
    ours, theirs = by_key(open_layer(path)), by_key(expected)
    return {
        "count": sum(map(len, ours.values())),
        "expectedCount": sum(map(len, theirs.values())),
        "unmatched": [str(key) for key in ours.keys() ^ theirs.keys()],
        "gap": max(gap(ours[key], theirs[key]) for key in ours.keys() & theirs.keys()),
    }


parameters = {
    name: open_layer(value) if os.path.isabs(str(value)) else value
    for name, value in case["parameters"].items()
}
expected = run(case["algorithm"], parameters)
if isinstance(expected, dict):
    print(json.dumps(expected), flush=True)
else:
    print(json.dumps([compare(path, expected) for path in case["outputs"]]), flush=True)
# QGIS crashes when Python frees its objects in the wrong order.
os._exit(0)
