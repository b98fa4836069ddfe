import asyncio

import pytest

from pawcours.jobs.purge import purge_expired_rows
from tests.support.password_resets import confirm_reset


@pytest.mark.usefixtures("reset_token")
@pytest.mark.parametrize("table_name", ["refresh_tokens", "reset_tokens", "rate_limits"])
def test_purge_deletes_expired_rows(database_url, database, table_name):
    database.execute(f"UPDATE {table_name} SET expires_at = now()")

    asyncio.run(purge_expired_rows(database_url))

    assert database.execute(f"SELECT count(*) FROM {table_name}").fetchone() == (0,)


def test_purge_keeps_valid_tokens(database_url, client, device, reset_token):
    asyncio.run(purge_expired_rows(database_url))

    assert device.refresh_access_token().status_code == 200
    assert confirm_reset(client, reset_token).status_code == 204
