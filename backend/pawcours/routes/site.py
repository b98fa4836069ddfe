"""Serves the web site: a single-page application and its static files."""

import re
from pathlib import Path

import anyio
from fastapi import APIRouter, FastAPI, Request, Response
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from starlette.exceptions import HTTPException
from starlette.types import Scope

from pawcours.routes.dependencies import Context, Session
from pawcours.services.link_previews import insert_preview_tags
from pawcours.services.shares import find_shared_course

# The paths of the app's screens, without the leading slash. Any other path gets status 404.
PAGE_PATH_PATTERN = re.compile(
    r"(|sign-in|forgot-password|reset-password/[^/]+|new|course/.+|compare/.+"
    r"|deleted|import|settings)/?"
)
HASHED_DIRECTORIES = ("_expo/static", "assets")
STATIC_COMPRESSION_LEVEL = 6
REVALIDATION_HEADERS = {"Cache-Control": "no-cache"}


class HashedStaticFiles(StaticFiles):
    """Files whose names contain a hash of their content, and which therefore never change."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable"
        return response


def create_page_router(web_directory: Path) -> APIRouter:
    router = APIRouter(include_in_schema=False)
    index_file = anyio.Path(web_directory / "index.html")
    unhashed_files = StaticFiles(directory=web_directory)

    @router.api_route("/s/{token}", methods=["GET", "HEAD"])
    async def get_share_page(token: str, context: Context, session: Session) -> Response:
        html = await index_file.read_text(encoding="utf-8")
        share = await find_shared_course(session, token)
        if share is None:
            return HTMLResponse(html, status_code=404)
        return HTMLResponse(insert_preview_tags(html, context.settings, token, share))

    @router.api_route("/{path:path}", methods=["GET", "HEAD"])
    async def get_page_or_file(path: str, request: Request) -> Response:
        html = await index_file.read_text(encoding="utf-8")
        if PAGE_PATH_PATTERN.fullmatch(path):
            return HTMLResponse(html, headers=REVALIDATION_HEADERS)
        try:
            response = await unhashed_files.get_response(path, request.scope)
        except HTTPException:
            return HTMLResponse(html, status_code=404)
        response.headers.update(REVALIDATION_HEADERS)
        return response

    return router


def mount_site(app: FastAPI, web_directory: Path) -> None:
    """Add the site's routes. Call this last, because one of them matches every path."""
    for name in HASHED_DIRECTORIES:
        files = HashedStaticFiles(directory=web_directory / name)
        app.mount(f"/{name}", GZipMiddleware(files, compresslevel=STATIC_COMPRESSION_LEVEL))
    app.include_router(create_page_router(web_directory))
