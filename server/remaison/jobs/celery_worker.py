from collections.abc import Callable
from uuid import UUID

import structlog
from celery import Celery, signals

from remaison.generation.task import generate_design
from remaison.jobs.periodic import PeriodicTask, get_periodic_intervals
from remaison.jobs.queues import GENERATE_TASK_NAME, QueueName, create_celery_app
from remaison.services import Services

# Two, so that a long purge or store refresh does not delay the expiry of designs.
PERIODIC_CONCURRENCY = 2


@signals.setup_logging.connect
def keep_logging_configuration(**_arguments: object) -> None:
    """Celery does not configure logging when this signal has a receiver."""


def run_celery_worker(create_services: Callable[[], Services], queue_name: QueueName) -> None:
    """Consume one queue. On SIGTERM or SIGINT, finish the running tasks and exit."""
    services = create_services()
    celery_app = create_celery_app(services.settings)

    @celery_app.task(name=GENERATE_TASK_NAME)
    def run_generation(design_id: str, request_id: str | None) -> None:
        with structlog.contextvars.bound_contextvars(design_id=design_id, request_id=request_id):
            generate_design(services, UUID(design_id))

    for periodic_task, interval_seconds in get_periodic_intervals(services.settings).items():
        _schedule_task(celery_app, services, periodic_task, interval_seconds)

    concurrency = {
        QueueName.MODEL: services.settings.model_concurrency,
        QueueName.PAINT: services.settings.paint_concurrency,
        QueueName.PERIODIC: PERIODIC_CONCURRENCY,
    }[queue_name]
    arguments = ["--quiet", "worker", f"--queues={queue_name}", f"--hostname={queue_name}@%h"]
    arguments += [f"--concurrency={concurrency}", "--without-gossip", "--without-mingle", "--without-heartbeat"]
    if queue_name == QueueName.PERIODIC:
        # The default scheduler keeps its state in a file, which idempotent tasks do not need.
        arguments += ["--beat", "--scheduler=celery.beat:Scheduler"]
    celery_app.worker_main(arguments)


def _schedule_task(celery_app: Celery, services: Services, task: PeriodicTask, interval_seconds: float) -> None:
    @celery_app.task(name=task.__name__)
    def run_task() -> None:
        task(services)

    celery_app.add_periodic_task(
        interval_seconds, run_task.s(), name=task.__name__, queue=QueueName.PERIODIC, expires=interval_seconds
    )
