from alembic import context

from remaison.database import create_database_engine
from remaison.models import metadata
from remaison.settings import DatabaseSettings

engine = create_database_engine(context.config.attributes.get("settings") or DatabaseSettings())
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=metadata)
    context.run_migrations()
engine.dispose()
