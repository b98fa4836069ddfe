"""Creates, migrates and drops the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from pawcours.database import build_libpq_url

ALEMBIC_CONFIG_FILE = Path(__file__).parent.parent / "alembic.ini"


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(build_libpq_url(database_url), autocommit=True, connect_timeout=5)


def execute_database_command(database_url: str, template: sql.SQL) -> None:
    """Run template, formatted with the database's name, in the maintenance database."""
    name = sql.Identifier(make_url(database_url).database or "")
    with connect_to_database(replace_database_name(database_url, "postgres")) as connection:
        connection.execute(template.format(name))


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_FILE, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it does not exist, and migrate it."""
    try:
        connect_to_database(database_url).close()
    except psycopg.OperationalError:
        template = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        execute_database_command(database_url, template)
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on server_url's server, and then drop it."""
    database_url = replace_database_name(server_url, f"pawcours_temporary_{uuid4().hex[:12]}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        execute_database_command(database_url, sql.SQL("DROP DATABASE {} WITH (FORCE)"))
