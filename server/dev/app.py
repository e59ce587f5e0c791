from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.routes import router
from remaison.app import create_app
from remaison.services import Services


def create_dev_app(services: Services) -> FastAPI:
    app = create_app(services)
    app.include_router(router)
    # The browser preview has another origin. Phones send no Origin header, so production needs no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["Retry-After"]
    )
    return app
