from pawcours.database import open_session
from pawcours.mail.mailer import Mail, Mailer
from pawcours.mail.reset_templates import RESET_TEMPLATES
from pawcours.schemas.enums import Language
from pawcours.services.accounts import find_user_by_email
from pawcours.services.password_resets import RESET_TOKEN_LIFETIME_MINUTES, create_reset_token
from pawcours.settings import SiteSettings


async def send_reset_mail(settings: SiteSettings, mailer: Mailer, email: str) -> None:
    """Mail a reset link if email is registered. The token is created here, never queued."""
    async with open_session(settings.database_url) as session:
        user = await find_user_by_email(session, email)
        if user is None:
            return
        token = await create_reset_token(session, user.id)

    template = RESET_TEMPLATES[Language(user.language)]
    paragraphs = [
        template.instruction,
        settings.build_public_url(f"/reset-password/{token}"),
        template.validity.format(minutes=RESET_TOKEN_LIFETIME_MINUTES),
        template.disclaimer,
    ]
    await mailer.send_mail(Mail(user.email, template.subject, "\n\n".join(paragraphs)))
