from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from pawcours.settings import SiteSettings


def build_security_headers(settings: SiteSettings) -> dict[str, str]:
    websocket_origin = settings.build_public_url("").replace("http", "ws", 1)
    directives = [
        "default-src 'self'",
        "script-src 'self'",
        # react-native-web inserts its styles at run time.
        "style-src 'self' 'unsafe-inline'",
        # The PNG export and printing load images that the page generates.
        "img-src 'self' data: blob:",
        "font-src 'self' data:",
        # Older Safari versions do not match a WebSocket against 'self'.
        f"connect-src 'self' {websocket_origin}",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
    headers = {
        "Content-Security-Policy": "; ".join(directives),
        "X-Content-Type-Options": "nosniff",
        # The URLs of share and reset pages contain tokens.
        "Referrer-Policy": "no-referrer",
        "Cache-Control": "no-store",
    }
    if settings.public_base_url.scheme == "https":
        headers["Strict-Transport-Security"] = "max-age=31536000"
    return headers


class SecurityHeadersMiddleware:
    """Adds each security header that a response has not set itself."""

    def __init__(self, app: ASGIApp, settings: SiteSettings) -> None:
        self.app = app
        self.headers = build_security_headers(settings)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                response_headers = MutableHeaders(scope=message)
                for name, value in self.headers.items():
                    response_headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)
