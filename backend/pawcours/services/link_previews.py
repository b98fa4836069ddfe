"""Open Graph tags, from which messengers build the preview of a share link."""

import re
from html import escape

from pawcours.schemas.enums import ShareKind
from pawcours.services.shares import SharedCourse
from pawcours.settings import SiteSettings

APP_ICON_PATH = "/icon.png"

TITLE_PATTERN = re.compile(r"<title>.*?</title>", re.DOTALL)


def insert_preview_tags(html: str, settings: SiteSettings, token: str, share: SharedCourse) -> str:
    is_crew_link = share.kind is ShareKind.CREW
    image_path = APP_ICON_PATH if is_crew_link else f"/shares/{token}/preview.png"
    properties = {
        "og:type": "website",
        "og:site_name": "Pawcours",
        "og:title": share.course.title,
        "og:url": settings.build_public_url(f"/s/{token}"),
        "og:image": settings.build_public_url(image_path),
        "twitter:card": "summary" if is_crew_link else "summary_large_image",
    }
    tags = [
        f"<title>{escape(share.course.title)}</title>",
        '<meta name="robots" content="noindex">',
        *(
            f'<meta property="{key}" content="{escape(value)}">'
            for key, value in properties.items()
        ),
    ]
    return TITLE_PATTERN.sub("", html).replace("</head>", "".join(tags) + "</head>", 1)
