from typing import Literal

from pawcours.schemas.base import ApiModel


class HealthResponse(ApiModel):
    status: Literal["ok"]
