from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from remaison.dependencies import ServicesDependency
from remaison.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
def check_health(services: ServicesDependency) -> HealthResponse:
    """Answers 503 unless both PostgreSQL and Redis respond."""
    with services.database() as session:
        session.execute(select(1))
    services.redis.ping()
    return HealthResponse(status="ok")
