"""The server as the app sees it, with runs in real processes."""

import time
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import geopandas as gpd
import pytest
import shapely
from fastapi.testclient import TestClient

from gismap_engine.app import create_app
from gismap_engine.settings import APP_ORIGIN, Settings

LOGIN = ("ada", "pässword")


@pytest.fixture
def client() -> Iterator[TestClient]:
    with TestClient(create_app(Settings(*LOGIN, max_input_bytes=500_000))) as client:
        client.auth = LOGIN
        yield client


@pytest.fixture
def points(tmp_path: Path) -> bytes:
    frame = gpd.GeoDataFrame(geometry=shapely.points([[10, 50], [11, 50]]), crs=4326)
    frame.to_file(tmp_path / "points.gpkg")
    return (tmp_path / "points.gpkg").read_bytes()


def send(client: TestClient, content: bytes) -> dict[str, str]:
    return {"input": client.post("/inputs", content=content).json()["id"]}


def start(client: TestClient, tool_id: str, **params: Any) -> str:
    answer = client.post("/run", json={"toolId": tool_id, "params": params})
    return f"/runs/{answer.json()['id']}"


def finished(client: TestClient, run: str) -> Any:
    while (state := client.get(run).json())["status"] in ("queued", "running"):
        time.sleep(0.05)
    return state


@pytest.mark.parametrize("login", [None, ("ada", "wrong"), ("", "")])
def test_every_route_needs_the_credentials(client: TestClient, login: Any) -> None:
    for method, path in [
        ("GET", "/health"),
        ("POST", "/inputs"),
        ("POST", "/run"),
        ("GET", "/runs/1/output"),
        ("DELETE", "/runs/1"),
    ]:
        assert client.request(method, path, auth=login).status_code == 401


def test_only_the_app_may_call_from_a_browser(client: TestClient) -> None:
    def preflight(origin: str) -> Any:
        headers = {"Origin": origin, "Access-Control-Request-Method": "DELETE"}
        return client.options("/runs/1", headers=headers, auth=None).headers

    other = "http://127.0.0.1:9"
    assert preflight(APP_ORIGIN)["access-control-allow-origin"] == APP_ORIGIN
    assert "access-control-allow-origin" not in preflight(other)
    assert client.get("/health", headers={"Origin": APP_ORIGIN}).status_code == 200
    assert client.get("/health", headers={"Origin": other}).status_code == 403


def test_a_run_gives_its_output_until_it_is_deleted(
    client: TestClient, points: bytes
) -> None:
    run = start(client, "centroid", layer=send(client, points))
    state = finished(client, run)

    assert (state["status"], state["progress"]) == ("done", 100)
    assert client.get(state["outputUrl"]).content.startswith(b"SQLite format 3")
    client.delete(run)
    assert client.get(state["outputUrl"]).status_code == 404


def test_runs_wait_their_turn_and_can_be_cancelled(
    client: TestClient, points: bytes
) -> None:
    layer = send(client, points)
    runs = [start(client, "buffer", layer=layer, distanceM=5) for _ in range(3)]

    assert client.get(runs[-1]).json()["status"] == "queued"
    for run in reversed(runs):
        assert client.delete(run).json()["status"] == "cancelled"
        assert client.get(f"{run}/output").status_code == 404


def test_a_request_cannot_name_a_file(
    client: TestClient, points: bytes, tmp_path: Path
) -> None:
    own_file = str(tmp_path / "points.gpkg")
    for layer, status in [(own_file, 422), ({"input": own_file}, 404)]:
        request = {"toolId": "centroid", "params": {"layer": layer}}
        assert client.post("/run", json=request).status_code == status

    pointer = f"""<OGRVRTDataSource><OGRVRTLayer name="points">
        <SrcDataSource>{own_file}</SrcDataSource></OGRVRTLayer></OGRVRTDataSource>"""
    run = start(client, "centroid", layer=send(client, pointer.encode()))
    assert finished(client, run)["error"] == "The input layer is not a GeoPackage"

    raster = (
        b'<VRTDataset rasterXSize="1" rasterYSize="1"><VRTRasterBand/></VRTDataset>'
    )
    run = start(client, "hillshade", raster=send(client, raster))
    assert finished(client, run)["error"] == "The input raster is not a GeoTIFF"


def test_bad_requests_are_explained(client: TestClient, points: bytes) -> None:
    def refusal(tool_id: str, **params: Any) -> Any:
        request = {"toolId": tool_id, "params": params}
        return client.post("/run", json=request).json()["error"]

    assert refusal("erode") == "No such tool: erode"
    assert "distanceM" in refusal("buffer", layer=send(client, points), distanceM=1e9)
    assert client.post("/inputs", content=bytes(500_001)).status_code == 413
    assert client.post("/inputs", content=iter([bytes(500_001)])).status_code == 413
    assert client.get("/runs/unknown").json() == {"error": "No such run"}
