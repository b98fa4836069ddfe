"""Development entry point of the API: `python -m dev`. It needs PostgreSQL alone."""

import argparse
import asyncio
import signal
import sys
from contextlib import ExitStack
from types import FrameType

import psycopg
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from pydantic import ValidationError
from sqlalchemy import make_url

from dev.console_mailer import ConsoleMailer
from dev.databases import create_temporary_database, prepare_database
from dev.demo_account import DEMO_ACCOUNT, seed_demo_account
from dev.in_process_job_queue import InProcessJobQueue
from dev.processes import KEEP_ALIVE_SECONDS
from dev.settings import DevelopmentSettings
from pawcours.application import create_app

TERMINATION_SIGNALS = (signal.SIGINT, signal.SIGTERM)


def exit_on_signal(signal_number: int, frame: FrameType | None) -> None:
    """Unwind the stack, so that a temporary database is dropped, and ignore further signals."""
    for termination_signal in TERMINATION_SIGNALS:
        signal.signal(termination_signal, signal.SIG_IGN)
    sys.exit(0)


def load_settings() -> DevelopmentSettings:
    try:
        return DevelopmentSettings()
    except ValidationError as error:
        details = error.errors()[0]
        sys.exit(f"{str(details['loc'][0]).upper()} is invalid: {details['msg']}")


def describe_database_error(database_url: str, error: psycopg.Error) -> str:
    reason = str(error).splitlines()[0].rpartition("failed: ")[2]
    return (
        f"Cannot use PostgreSQL at {make_url(database_url)} ({reason}): start PostgreSQL, or set "
        "DATABASE_URL in .env to a running server and a role that may create databases."
    )


def run_server(settings: DevelopmentSettings, log_level: str) -> None:
    asyncio.run(seed_demo_account(settings))
    print(f"Demo account: {DEMO_ACCOUNT.email} / {DEMO_ACCOUNT.password}", flush=True)
    app = create_app(settings, InProcessJobQueue(settings, ConsoleMailer(settings.mail_directory)))
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    uvicorn.run(
        app,
        host=settings.api_host,
        port=settings.api_port,
        log_level=log_level,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=2,
    )


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database on DATABASE_URL's server and drop it on exit",
    )
    arguments = parser.parse_args()
    settings = load_settings()
    for termination_signal in TERMINATION_SIGNALS:
        signal.signal(termination_signal, exit_on_signal)

    with ExitStack() as stack:
        try:
            if arguments.temporary_database:
                database = create_temporary_database(settings.database_url)
                settings.database_url = stack.enter_context(database)
            else:
                prepare_database(settings.database_url)
        except psycopg.Error as error:
            sys.exit(describe_database_error(settings.database_url, error))
        run_server(settings, log_level="warning" if arguments.temporary_database else "info")


if __name__ == "__main__":
    main()
