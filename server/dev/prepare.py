"""Checks PostgreSQL and Redis, then creates and migrates the dev database: `python -m dev.prepare`."""

import sys
from typing import NoReturn

import psycopg
import redis

from dev.database import prepare_database
from dev.settings import DevSettings
from remaison.services import create_redis_client


def prepare_servers() -> None:
    settings = DevSettings()
    try:
        create_redis_client(settings).ping()
    except redis.RedisError as error:
        _exit_with_error("Cannot use Redis. Start it, or set REDIS_URL", error)
    try:
        prepare_database(settings)
    except psycopg.Error as error:
        _exit_with_error("Cannot use PostgreSQL. Start it, or set DATABASE_URL", error)


def _exit_with_error(message: str, error: Exception) -> NoReturn:
    sys.exit(f"{message} ({str(error).splitlines()[0]})")


if __name__ == "__main__":
    prepare_servers()
