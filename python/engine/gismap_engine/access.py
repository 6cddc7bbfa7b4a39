"""Who may call the server: holders of its credentials, from no web page but the app."""

import base64
import secrets

from starlette.datastructures import Headers
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Receive, Scope, Send

from gismap_engine.settings import Settings


def refusal(status: int, message: str) -> JSONResponse:
    """The body of every error. The app shows its text."""
    return JSONResponse({"error": message}, status)


class AccessGuard:
    """Stands before every route, so that no stranger's body is ever read."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self.app = app
        self.origins = settings.origins
        pair = f"{settings.user}:{settings.password}".encode()
        self.authorization = b"Basic " + base64.b64encode(pair)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        refused = None if scope["type"] == "lifespan" else self.check(scope)
        await (refused or self.app)(scope, receive, send)

    def check(self, scope: Scope) -> JSONResponse | None:
        headers = Headers(scope=scope)
        # The phone app sends no origin.
        if "origin" in headers and headers["origin"] not in self.origins:
            return refusal(403, "This origin is not allowed")
        given = headers.get("authorization", "").encode()
        if not secrets.compare_digest(given, self.authorization):
            # With WWW-Authenticate, a browser would open a dialog of its own.
            return refusal(401, "Wrong user or password")
        return None
