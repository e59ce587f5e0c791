from uuid import UUID

import structlog
from redis import RedisError

from remaison.designs.models import Design
from remaison.designs.schemas import DesignResponse
from remaison.events.schemas import UserEvent
from remaison.services import Services
from remaison.settings import Settings

logger = structlog.get_logger()


def get_event_channel(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}events"


def publish_design(services: Services, design: Design) -> None:
    _publish_event(services, UserEvent(user_id=design.user_id, design=DesignResponse.model_validate(design)))


def publish_sign_out(services: Services, user_id: UUID, session_id: UUID | None) -> None:
    _publish_event(services, UserEvent(user_id=user_id, ended_session_id=session_id))


def _publish_event(services: Services, event: UserEvent) -> None:
    try:
        services.redis.publish(get_event_channel(services.settings), event.model_dump_json())
    except RedisError as error:
        # The change is committed, and clients also poll.
        logger.warning("event_not_published", error=str(error))
