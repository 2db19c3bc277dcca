"""Logging that holds no source content and no client address."""

import logging
import traceback

logger = logging.getLogger("app")


def configure_logging() -> None:
    """Call once in each process: the server and every worker."""
    logging.basicConfig(format="%(levelname)s: %(message)s")
    # These records hold client addresses.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(_is_not_websocket_handshake)
    # These libraries quote the malformed input that they skip.
    for logger_name in ("aiohttp", "bs4", "PIL", "pypdfium2"):
        logging.getLogger(logger_name).setLevel(logging.CRITICAL)


def log_unexpected_error(error: BaseException) -> None:
    """Log the type and stack of `error`, but not its message, which can quote the source."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error("Unexpected %s\n%s", type(error).__name__, stack)


def _is_not_websocket_handshake(record: logging.LogRecord) -> bool:
    return "WebSocket" not in str(record.msg)
