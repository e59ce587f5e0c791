"""The dev workers: `python -m dev.worker [--queue NAME]...`."""

from dev.services import create_dev_services_from_environment
from remaison.jobs.supervisor import run_workers

if __name__ == "__main__":
    run_workers(create_dev_services_from_environment)
