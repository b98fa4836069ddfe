"""Production entry point of the API: `uvicorn pawcours.main:app`."""

from pawcours.application import create_app
from pawcours.jobs.celery_queue import CeleryJobQueue
from pawcours.settings import ApiSettings, BrokerSettings

app = create_app(ApiSettings(), CeleryJobQueue(BrokerSettings()))
