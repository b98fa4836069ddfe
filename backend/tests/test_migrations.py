from alembic import command

from dev.databases import create_alembic_config, create_temporary_database


def test_migrations_match_the_models(database_url):
    command.check(create_alembic_config(database_url))


def test_migrations_are_reversible(database_url):
    with create_temporary_database(database_url) as temporary_url:
        config = create_alembic_config(temporary_url)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)
