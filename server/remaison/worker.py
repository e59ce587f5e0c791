"""The production workers: `python -m remaison.worker [--queue NAME]...`."""

from remaison.jobs.supervisor import run_workers
from remaison.production import create_production_services

if __name__ == "__main__":
    run_workers(create_production_services)
