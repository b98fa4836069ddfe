from dev.databases import replace_database_name
from tests.support.devices import get_error


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_fails_without_a_database(create_client, database_url):
    client = create_client(database_url=replace_database_name(database_url, "pawcours_missing"))

    assert get_error(client.get("/health")) == (503, "service_unavailable")
