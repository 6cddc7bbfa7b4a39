"""Starts the server. Secrets come from the environment, which `ps` does not show."""

import argparse
import os
import secrets

import uvicorn

from gismap_engine.app import create_app
from gismap_engine.settings import APP_ORIGIN, Settings


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        prog="gismap_engine",
        epilog="GISMAP_USER and GISMAP_PASSWORD set the credentials."
        " GISMAP_POSTGIS and GISMAP_TRINO name the databases for SQL.",
    )
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=4327)
    parser.add_argument(
        "--origin",
        action="append",
        help=f"where the browser app is served; may repeat (default: {APP_ORIGIN})",
    )
    parser.add_argument("--certificate", help="a PEM file, for HTTPS")
    parser.add_argument("--key", help="the certificate's private key")
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    chosen_password = os.environ.get("GISMAP_PASSWORD")
    settings = Settings(
        user=os.environ.get("GISMAP_USER") or "gismap",
        password=chosen_password or secrets.token_urlsafe(18),
        origins=tuple(each.rstrip("/") for each in arguments.origin or [APP_ORIGIN]),
        postgis=os.environ.get("GISMAP_POSTGIS"),
        trino=os.environ.get("GISMAP_TRINO"),
    )
    if not chosen_password:
        print(f"User: {settings.user}\nPassword: {settings.password}", flush=True)
    uvicorn.run(
        create_app(settings),
        host=arguments.host,
        port=arguments.port,
        ssl_certfile=arguments.certificate,
        ssl_keyfile=arguments.key,
        access_log=False,
    )


if __name__ == "__main__":
    main()
