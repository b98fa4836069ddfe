from dataclasses import dataclass

from pawcours.jobs.reset_mail import send_reset_mail
from pawcours.mail.mailer import Mailer
from pawcours.settings import SiteSettings


@dataclass(frozen=True)
class InProcessJobQueue:
    """Runs each job during the request that enqueues it, so that no Redis is needed."""

    settings: SiteSettings
    mailer: Mailer

    async def enqueue_reset_mail(self, email: str) -> None:
        await send_reset_mail(self.settings, self.mailer, email)
