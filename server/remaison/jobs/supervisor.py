import argparse
import multiprocessing
import multiprocessing.connection
import signal
import sys
from collections.abc import Callable

from remaison.jobs.celery_worker import run_celery_worker
from remaison.jobs.queues import QueueName
from remaison.services import Services


def run_workers(create_services: Callable[[], Services]) -> None:
    """Run a Celery worker for each queue on the command line, until one of them exits or a signal arrives."""
    parser = argparse.ArgumentParser(description="Run the workers.")
    parser.add_argument(
        "--queue", type=QueueName, choices=list(QueueName), action="append", help="repeatable; default: every queue"
    )
    queue_names = parser.parse_args().queue or list(QueueName)
    # Reports a missing setting once, before any process is started.
    create_services()
    processes = [
        multiprocessing.Process(target=run_celery_worker, args=(create_services, name)) for name in queue_names
    ]
    for process in processes:
        process.start()

    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        multiprocessing.connection.wait([process.sentinel for process in processes])
        exit_code = 1
    except KeyboardInterrupt:
        exit_code = 0
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, signal.SIG_IGN)
    for process in processes:
        process.terminate()
    for process in processes:
        process.join()
    sys.exit(exit_code)
