import time
from dataclasses import dataclass
from pathlib import Path

from pawcours.mail.mailer import Mail


@dataclass(frozen=True)
class ConsoleMailer:
    """Prints each mail, and also writes it to output_directory if that is set."""

    output_directory: Path | None

    async def send_mail(self, mail: Mail) -> None:
        text = f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}\n"
        print(text, flush=True)
        if self.output_directory is not None:
            self.output_directory.mkdir(parents=True, exist_ok=True)
            (self.output_directory / f"{time.time_ns()}.txt").write_text(text, encoding="utf-8")
