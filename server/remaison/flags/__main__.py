"""Lists or changes flags: `python -m remaison.flags [set NAME VALUE | reset NAME]`."""

import argparse

from remaison.database import create_database_engine, create_session_factory
from remaison.flags.service import DEFAULT_FLAG_VALUES, DatabaseFlagService, Flag
from remaison.settings import DatabaseSettings

MAX_VALUE = 1_000_000_000


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m remaison.flags", description="List or change flags.")
    commands = parser.add_subparsers(dest="command")
    set_parser = commands.add_parser("set", help="override a flag")
    set_parser.add_argument("name", type=Flag, choices=list(Flag))
    set_parser.add_argument("value", type=int)
    commands.add_parser("reset", help="restore a flag's default").add_argument("name", type=Flag, choices=list(Flag))
    arguments = parser.parse_args()
    if arguments.command == "set" and not 1 <= arguments.value <= MAX_VALUE:
        parser.error(f"value={arguments.value} is not between 1 and {MAX_VALUE}")
    return arguments


def run_command() -> None:
    arguments = parse_arguments()
    database = create_session_factory(create_database_engine(DatabaseSettings()))
    flags = DatabaseFlagService(database, DEFAULT_FLAG_VALUES)
    if arguments.command == "set":
        flags.set_value(arguments.name, arguments.value)
    elif arguments.command == "reset":
        flags.reset_value(arguments.name)
    for flag, value in flags.get_values().items():
        print(f"{flag}={value}")


if __name__ == "__main__":
    run_command()
