"""Settings, read from the environment and from server/.env."""

from pathlib import Path
from typing import Annotated, Self

from pydantic import (
    HttpUrl,
    NonNegativeInt,
    PositiveInt,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from app.errors import describe_validation_errors
from app.schemas import ExtractorName

ENV_FILE_PATH = Path(__file__).parent.parent / ".env"

LLM_SETTING_NAMES = ("llm_model", "llm_base_url", "llm_api_key")


class DatabaseSettings(BaseSettings):
    """The subset that migrations read, so that they run without the model's settings."""

    model_config = SettingsConfigDict(env_file=ENV_FILE_PATH, env_ignore_empty=True, extra="ignore")

    database_url: str = "postgresql://localhost/dateglean"


class Settings(DatabaseSettings):
    extractor: ExtractorName = ExtractorName.LLM
    llm_model: str = ""
    llm_base_url: HttpUrl | None = None
    llm_api_key: SecretStr = SecretStr("")
    file_worker_count: PositiveInt = 2
    rate_limit_per_minute: NonNegativeInt = 60
    forwarded_allow_ips: str = "127.0.0.1"
    cors_allowed_origins: Annotated[list[str], NoDecode] = []

    @field_validator("cors_allowed_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        if isinstance(value, str):
            return [origin.rstrip("/") for origin in value.replace(",", " ").split()]
        return value

    @model_validator(mode="after")
    def validate_llm_settings(self) -> Self:
        missing_names = [name.upper() for name in LLM_SETTING_NAMES if not getattr(self, name)]
        if self.extractor is ExtractorName.LLM and missing_names:
            raise ValueError(
                f"EXTRACTOR=llm requires {', '.join(missing_names)}; "
                "EXTRACTOR=rule_based runs without a model"
            )
        return self


def load_settings() -> Settings:
    """Return the settings, or exit with one line that names the invalid ones."""
    try:
        return Settings()
    except ValidationError as error:
        description = describe_validation_errors(error.errors())
        raise SystemExit(f"Invalid settings: {description}") from None
