from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.types import Lifespan

from pawcours.database import open_pool
from pawcours.error_handlers import register_error_handlers
from pawcours.errors import declare_errors
from pawcours.jobs.queue import JobQueue
from pawcours.log_redaction import install_log_redaction
from pawcours.middleware.body_limit import BodyLimitMiddleware
from pawcours.middleware.security_headers import SecurityHeadersMiddleware
from pawcours.routes import account, auth, courses, events, health, share_links, shares, thumbnails
from pawcours.routes.dependencies import AppContext
from pawcours.routes.site import mount_site
from pawcours.services.notifications import NotificationListener
from pawcours.services.passwords import PasswordHasher
from pawcours.settings import ApiSettings

API_COMPRESSION_LEVEL = 1


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Create the API's routes alone, which need no settings."""
    app = FastAPI(
        title="Pawcours API",
        version="1.0.0",
        lifespan=lifespan,
        openapi_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses=declare_errors(413, 422, 503),
    )
    for module in (courses, thumbnails, share_links, shares, auth, account, events, health):
        app.include_router(module.router)
    register_error_handlers(app)
    return app


def create_app(settings: ApiSettings, job_queue: JobQueue) -> FastAPI:
    @asynccontextmanager
    async def open_context(app: FastAPI) -> AsyncIterator[dict[str, AppContext]]:
        listener = NotificationListener(settings.database_url)
        hasher = PasswordHasher(settings.password_hash_rounds)
        async with (
            open_pool(settings.database_url) as session_factory,
            listener.run_in_background(),
        ):
            yield {"context": AppContext(settings, job_queue, session_factory, listener, hasher)}

    install_log_redaction()
    app = create_api(open_context)
    if settings.web_directory is not None:
        mount_site(app, settings.web_directory)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=API_COMPRESSION_LEVEL)
    app.add_middleware(SecurityHeadersMiddleware, settings=settings)
    return app
