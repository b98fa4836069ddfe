from typing import Protocol


class JobQueue(Protocol):
    async def enqueue_reset_mail(self, email: str) -> None: ...
