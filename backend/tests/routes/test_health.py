from dev.databases import connect_to_database, create_temporary_database, replace_database_name
from tests.support.devices import get_error


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_without_a_database(create_client, database_url):
    client = create_client(database_url=replace_database_name(database_url, "pawcours_missing"))

    assert get_error(client.get("/health")) == (503, "service_unavailable")


def test_health_fails_without_the_tables(create_client, database_url):
    with create_temporary_database(database_url) as url, connect_to_database(url) as database:
        database.execute("DROP TABLE database_epoch")

        response = create_client(database_url=url).get("/health")

    assert get_error(response) == (503, "service_unavailable")


def test_health_answers_a_head_request(client):
    assert client.head("/health").status_code == 200
