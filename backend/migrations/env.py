from alembic import context
from sqlalchemy import NullPool, create_engine

from pawcours.database import build_sqlalchemy_url
from pawcours.models import Base
from pawcours.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
