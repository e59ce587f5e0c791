"""The production API: `python -m remaison.main`."""

import uvicorn
from fastapi import FastAPI

from remaison.app import create_app
from remaison.production import create_production_services

GRACEFUL_SHUTDOWN_SECONDS = 30
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def create_production_app() -> FastAPI:
    return create_app(create_production_services())


def run_api() -> None:
    # Building the services here reports a missing setting once, before any process is started.
    settings = create_production_services().settings
    uvicorn.run(
        "remaison.main:create_production_app",
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        workers=settings.api_process_count,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        log_config=None,
        access_log=False,
    )


if __name__ == "__main__":
    run_api()
