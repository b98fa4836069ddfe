"""Production entry point of the job worker: `celery --app pawcours.worker worker --beat`."""

import asyncio
from datetime import timedelta

from aiosmtplib import SMTPException
from sqlalchemy.exc import OperationalError

from pawcours.jobs.celery_queue import RESET_MAIL_TASK_NAME, create_celery_app
from pawcours.jobs.purge import purge_expired_rows
from pawcours.jobs.reset_mail import send_reset_mail
from pawcours.mail.mailer import SmtpMailer
from pawcours.settings import BrokerSettings, SiteSettings, SmtpSettings

settings = SiteSettings()
mailer = SmtpMailer(SmtpSettings())
app = create_celery_app(BrokerSettings())


@app.task(
    name=RESET_MAIL_TASK_NAME,
    autoretry_for=(SMTPException, OSError, OperationalError),
    retry_backoff=2,
    max_retries=10,
    acks_late=True,
)
def run_reset_mail_job(email: str) -> None:
    asyncio.run(send_reset_mail(settings, mailer, email))


@app.task(name="purge_expired_rows")
def run_purge_job() -> None:
    asyncio.run(purge_expired_rows(settings.database_url))


app.conf.beat_schedule = {
    "purge_expired_rows": {"task": run_purge_job.name, "schedule": timedelta(hours=1)}
}
