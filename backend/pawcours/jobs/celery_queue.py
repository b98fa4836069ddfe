import asyncio
import logging

from celery import Celery
from kombu.exceptions import OperationalError

from pawcours.errors import ApiError
from pawcours.schemas.errors import ErrorCode
from pawcours.settings import BrokerSettings

logger = logging.getLogger(__name__)

RESET_MAIL_TASK_NAME = "send_reset_mail"
BROKER_TIMEOUT_SECONDS = 3


def create_celery_app(settings: BrokerSettings) -> Celery:
    app = Celery("pawcours", broker=settings.redis_url)
    app.conf.update(
        task_ignore_result=True,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
    )
    return app


class CeleryJobQueue:
    def __init__(self, settings: BrokerSettings) -> None:
        self._app = create_celery_app(settings)

    async def enqueue_reset_mail(self, email: str) -> None:
        try:
            await asyncio.to_thread(self._app.send_task, RESET_MAIL_TASK_NAME, args=[email])
        except OperationalError as error:
            logger.error("Enqueueing %s failed: %s", RESET_MAIL_TASK_NAME, error)
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "job queue is unavailable") from error
