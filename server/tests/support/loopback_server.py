"""An HTTP server on an ephemeral loopback port, whose responses a function writes."""

from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

LOOPBACK_HOST = "127.0.0.1"
SHUTDOWN_POLL_SECONDS = 0.01


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        with suppress(ConnectionError):
            self.server.handle_exchange(self)

    def do_POST(self):
        self.do_GET()

    def log_message(self, *_arguments):
        """Log nothing."""

    def write_response(self, body=b"", *, status_code=200, headers=None):
        """Write the headers and `body`. More of the body may follow until the connection closes."""
        self.send_response(status_code)
        for name, value in (headers or {}).items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def wait_for_disconnect(self):
        with suppress(ConnectionError):
            self.connection.recv(1)


class LoopbackServer(ThreadingHTTPServer):
    request_queue_size = 64

    def __init__(self, handle_exchange):
        super().__init__((LOOPBACK_HOST, 0), RequestHandler)
        self.handle_exchange = handle_exchange


@contextmanager
def run_loopback_server(handle_exchange):
    """Yield the URL of a server that calls `handle_exchange` with each RequestHandler."""
    with LoopbackServer(handle_exchange) as server:
        Thread(target=server.serve_forever, args=(SHUTDOWN_POLL_SECONDS,), daemon=True).start()
        try:
            yield f"http://{LOOPBACK_HOST}:{server.server_port}"
        finally:
            server.shutdown()


def is_loopback_address(address):
    """The address rule under which a link may reach a server of `run_loopback_server`."""
    return str(address) == LOOPBACK_HOST
