"""Everything that routes and tasks use to reach other systems. Each entry point builds one Services object."""

from dataclasses import dataclass

import cv2
from redis import Redis
from sqlalchemy import Engine

from remaison.auth.mailer import Mailer
from remaison.database import Database, create_database_engine, create_session_factory
from remaison.files.storage import Storage, create_storage
from remaison.flags.service import DatabaseFlagService, FlagService, FlagValues
from remaison.generation.image_model import ImageModel
from remaison.generation.paint_image_model import PaintImageModel
from remaison.jobs.queues import CeleryDesignQueue, DesignQueue, create_celery_app
from remaison.legal.settings import OperatorSettings
from remaison.passkeys.settings import PasskeySettings
from remaison.settings import Settings
from remaison.subscriptions.stores.verifier import StoreVerifiers


@dataclass(frozen=True, kw_only=True)
class Services:
    settings: Settings
    engine: Engine
    database: Database
    redis: Redis
    storage: Storage
    flags: FlagService
    queue: DesignQueue
    mailer: Mailer
    image_model: ImageModel
    paint_model: ImageModel
    stores: StoreVerifiers
    passkey_settings: PasskeySettings
    operator: OperatorSettings


def create_redis_client(settings: Settings) -> Redis:
    return Redis.from_url(
        settings.redis_url,
        socket_connect_timeout=settings.redis_timeout_seconds,
        socket_timeout=settings.redis_timeout_seconds,
    )


def create_services(
    settings: Settings,
    *,
    mailer: Mailer,
    image_model: ImageModel,
    flag_defaults: FlagValues,
    stores: StoreVerifiers,
    passkey_settings: PasskeySettings,
    operator: OperatorSettings,
) -> Services:
    """Build the services that all entry points share, around those that differ. Opens no connection."""
    # Requests and workers already run in parallel. OpenCV's own threads add CPU time and slow a busy machine.
    cv2.setNumThreads(1)
    engine = create_database_engine(settings)
    database = create_session_factory(engine)
    return Services(
        settings=settings,
        engine=engine,
        database=database,
        redis=create_redis_client(settings),
        storage=create_storage(settings.storage_url),
        flags=DatabaseFlagService(database, flag_defaults),
        queue=CeleryDesignQueue(create_celery_app(settings)),
        mailer=mailer,
        image_model=image_model,
        paint_model=PaintImageModel(),
        stores=stores,
        passkey_settings=passkey_settings,
        operator=operator,
    )
