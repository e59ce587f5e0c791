"""Deletes an account on its owner's written request: `python -m remaison.account.delete_account ADDRESS`."""

import argparse
import sys

from pydantic import TypeAdapter
from sqlalchemy import select

from remaison.account.service import delete_account
from remaison.auth.models import User
from remaison.auth.schemas import EmailAddress
from remaison.production import create_production_services
from remaison.services import Services


def run_command(services: Services, argv: list[str]) -> None:
    parser = argparse.ArgumentParser(prog="python -m remaison.account.delete_account", description="Delete an account.")
    parser.add_argument("email", type=TypeAdapter(EmailAddress).validate_python)
    email = parser.parse_args(argv).email
    with services.database() as session:
        user_id = session.scalar(select(User.id).filter_by(email=email))
    if user_id is None:
        sys.exit(f"no account has email={email}")
    delete_account(services, user_id)
    print(f"Deleted account {user_id}")


if __name__ == "__main__":
    run_command(create_production_services(), sys.argv[1:])
