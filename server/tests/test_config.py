import pytest

from app.config import Settings, load_settings
from app.database import build_engine_url


@pytest.fixture
def load_env_file(tmp_path, monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setitem(Settings.model_config, "env_file", tmp_path / ".env")

    def load_lines(*lines):
        (tmp_path / ".env").write_text("\n".join(lines))
        return load_settings()

    return load_lines


def test_default_extractor_requires_and_names_the_model_settings(load_env_file):
    with pytest.raises(SystemExit, match="requires LLM_MODEL, LLM_BASE_URL, LLM_API_KEY;"):
        load_env_file()


def test_invalid_settings_message_omits_the_key(load_env_file):
    with pytest.raises(SystemExit) as exit_info:
        load_env_file("LLM_API_KEY=secret-key", "LLM_MODEL=")

    assert str(exit_info.value) == (
        "Invalid settings: EXTRACTOR=llm requires LLM_MODEL, LLM_BASE_URL; "
        "EXTRACTOR=rule_based runs without a model"
    )


def test_rate_limit_is_on_and_no_origin_is_allowed_by_default(load_env_file):
    settings = load_env_file("EXTRACTOR=rule_based")

    assert (settings.rate_limit_per_minute, settings.cors_allowed_origins) == (60, [])


def test_origins_are_comma_separated(load_env_file):
    settings = load_env_file(
        "EXTRACTOR=rule_based", "CORS_ALLOWED_ORIGINS=https://a.example, https://b.example/"
    )

    assert settings.cors_allowed_origins == ["https://a.example", "https://b.example"]


@pytest.mark.parametrize("scheme", ["postgresql", "postgres", "postgresql+psycopg"])
def test_database_url_gets_the_driver_and_keeps_its_parameters(scheme):
    url = build_engine_url(f"{scheme}://db.example/dateglean?sslmode=require")

    assert str(url) == "postgresql+psycopg://db.example/dateglean?connect_timeout=2&sslmode=require"
