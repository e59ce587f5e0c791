from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from pydantic.alias_generators import to_camel

from remaison.account.routes import router as account_router
from remaison.auth.routes import router as auth_router
from remaison.designs.routes import router as designs_router
from remaison.errors import InvalidRequestError, ServiceUnavailableError, describe_errors
from remaison.events.hub import EventHub
from remaison.events.routes import router as events_router
from remaison.files.routes import router as files_router
from remaison.legal.routes import router as legal_router
from remaison.passkeys.association_routes import router as association_router
from remaison.passkeys.routes import router as passkeys_router
from remaison.photos.routes import router as photos_router
from remaison.photos.selection_routes import router as selection_router
from remaison.services import Services
from remaison.subscriptions.routes import router as subscriptions_router
from remaison.web.body_limit import BodyLimitMiddleware
from remaison.web.error_handlers import register_error_handlers
from remaison.web.health import router as health_router
from remaison.web.request_log import RequestLogMiddleware

ROUTERS: list[APIRouter] = [
    designs_router,
    files_router,
    photos_router,
    selection_router,
    auth_router,
    passkeys_router,
    account_router,
    subscriptions_router,
    events_router,
    health_router,
    association_router,
    legal_router,
]


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    app.state.event_hub = EventHub(services.settings)
    async with app.state.event_hub.listen():
        yield
    services.engine.dispose()


def create_app_without_services() -> FastAPI:
    """Build the routes alone, which is enough to describe them."""
    app = FastAPI(
        title="Remaison",
        version="1.0.0",
        lifespan=_run_lifespan,
        responses=describe_errors(InvalidRequestError, ServiceUnavailableError),
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        openapi_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(services: Services) -> FastAPI:
    app = create_app_without_services()
    app.state.services = services
    return app
