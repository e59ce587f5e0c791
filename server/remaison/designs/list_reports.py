"""Prints users' reports as JSON lines, newest first: `python -m remaison.designs.list_reports [--limit N]`."""

import argparse
import json

from sqlalchemy import select

from remaison.database import create_database_engine
from remaison.designs.models import Design, Report
from remaison.settings import DatabaseSettings


def print_reports() -> None:
    parser = argparse.ArgumentParser(prog="python -m remaison.designs.list_reports", description="List users' reports.")
    parser.add_argument("--limit", type=int, default=100)
    limit = parser.parse_args().limit
    if limit < 1:
        parser.error(f"limit={limit} is under 1")
    statement = select(Report, Design.result_key).outerjoin(Design, Design.id == Report.design_id)
    with create_database_engine(DatabaseSettings()).connect() as connection:
        for report in connection.execute(statement.order_by(Report.created_at.desc()).limit(limit)).mappings():
            print(json.dumps(dict(report), default=str))


if __name__ == "__main__":
    print_reports()
