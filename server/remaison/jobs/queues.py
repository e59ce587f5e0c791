"""Celery's configuration, and the API's side of the queues."""

import math
from enum import StrEnum
from typing import Protocol

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from remaison.designs.models import Design
from remaison.designs.options import Tool
from remaison.settings import Settings

GENERATE_TASK_NAME = "generate_design"
# The task ends itself at the deadline. Celery kills one that is stuck this much longer.
TIME_LIMIT_MARGIN_SECONDS = 5

logger = structlog.get_logger()


class QueueName(StrEnum):
    """Each has its own worker, so that Paint and periodic tasks never wait for the model."""

    MODEL = "model"
    PAINT = "paint"
    PERIODIC = "periodic"


class DesignQueue(Protocol):
    def enqueue(self, design: Design) -> None:
        """Never raises: the periodic task enqueues a design again while it stays queued."""
        ...


class CeleryDesignQueue:
    def __init__(self, celery_app: Celery) -> None:
        self._celery_app = celery_app

    def enqueue(self, design: Design) -> None:
        timeout_seconds = (design.deadline_at - design.created_at).total_seconds()
        request_id = structlog.contextvars.get_contextvars().get("request_id")
        try:
            self._celery_app.send_task(
                GENERATE_TASK_NAME,
                args=(str(design.id), request_id),
                queue=QueueName.PAINT if design.tool == Tool.PAINT else QueueName.MODEL,
                time_limit=math.ceil(timeout_seconds) + TIME_LIMIT_MARGIN_SECONDS,
            )
        except OperationalError as error:
            logger.warning("design_not_enqueued", design_id=str(design.id), error=str(error))


def create_celery_app(settings: Settings) -> Celery:
    celery_app = Celery("remaison", broker=settings.redis_url, set_as_current=False)
    celery_app.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": settings.redis_timeout_seconds,
            "socket_timeout": settings.redis_timeout_seconds,
            # A publisher fails at once, so that a request does not wait for Redis to return.
            "max_retries": 0,
        },
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # Together these keep a busy worker from reserving a design that an idle one could start.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        worker_enable_prefetch_count_reduction=False,
        worker_cancel_long_running_tasks_on_connection_loss=False,
        worker_enable_remote_control=False,
    )
    return celery_app
