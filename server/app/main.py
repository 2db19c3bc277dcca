"""The application factory. Run with `uvicorn --factory app.main:create_app`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from app.config import Settings, load_settings
from app.error_responses import register_error_handlers
from app.logs import configure_logging
from app.middleware.body_limit import BodyLimitMiddleware
from app.middleware.rate_limit import RateLimitMiddleware
from app.middleware.unexpected_errors import UnexpectedErrorMiddleware
from app.routers import extract, fetch_link, health, usage_events
from app.services import Services, open_services


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or load_settings()
    configure_logging()

    @asynccontextmanager
    async def run_lifespan(_app: FastAPI) -> AsyncIterator[dict[str, Services]]:
        async with open_services(settings) as services:
            yield {"services": services}

    app = FastAPI(
        title="Dateglean",
        version="1.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    for router in (extract.router, fetch_link.router, usage_events.router, health.router):
        app.include_router(router)
    register_error_handlers(app)
    _add_middleware(app, settings)
    return app


def _add_middleware(app: FastAPI, settings: Settings) -> None:
    """Add the middleware from innermost to outermost."""
    app.add_middleware(BodyLimitMiddleware)
    if settings.rate_limit_per_minute:
        app.add_middleware(RateLimitMiddleware, requests_per_minute=settings.rate_limit_per_minute)
    app.add_middleware(UnexpectedErrorMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_allowed_origins,
        allow_methods=["GET", "POST"],
        expose_headers=["Retry-After"],
    )
    # Uvicorn's own instance reads FORWARDED_ALLOW_IPS from the environment, but not from .env.
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=settings.forwarded_allow_ips)
