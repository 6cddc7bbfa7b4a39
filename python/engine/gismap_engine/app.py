"""Puts the server together."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.middleware.cors import CORSMiddleware
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from gismap_engine.access import AccessGuard, refusal
from gismap_engine.settings import Settings
from gismap_engine.sql.routes import sql_routes
from gismap_engine.tool_routes import tool_routes


def create_app(settings: Settings) -> FastAPI:
    # FastAPI's documentation pages would load scripts from a CDN.
    app = FastAPI(openapi_url=None)
    app.add_middleware(AccessGuard, settings=settings)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.origins,
        allow_methods=["GET", "POST", "DELETE"],
        allow_headers=["Authorization", "Content-Type"],
    )

    @app.exception_handler(HTTPException)
    def explain(_: Request, error: HTTPException) -> JSONResponse:
        return refusal(error.status_code, error.detail)

    @app.exception_handler(RequestValidationError)
    def explain_invalid(_: Request, error: RequestValidationError) -> JSONResponse:
        problems = (f"{each['loc'][-1]}: {each['msg']}" for each in error.errors())
        return refusal(422, "; ".join(problems))

    @app.get("/health")
    def health() -> dict[str, str]:
        return {"status": "ok"}

    app.include_router(tool_routes(settings))
    app.include_router(sql_routes(settings))
    return app
