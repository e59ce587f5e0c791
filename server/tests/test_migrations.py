from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.database import create_alembic_config
from remaison.models import metadata


def test_migrations_produce_the_tables_of_the_models(services):
    with services.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), metadata) == []


def test_migrations_can_be_reverted(services):
    config = create_alembic_config(services.settings)

    command.downgrade(config, "base")
    table_names = inspect(services.engine).get_table_names()
    command.upgrade(config, "head")

    assert table_names == ["alembic_version"]
