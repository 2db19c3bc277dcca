import pytest

from tests.support.loopback_server import run_loopback_server


class Site:
    """A loopback website. `handlers` maps a path to the function that answers it."""

    def __init__(self):
        self.url = None
        self.handlers = {}
        self.requested_paths = []

    def handle_exchange(self, handler):
        self.requested_paths.append(handler.path)
        self.handlers[handler.path](handler)

    def add_handler(self, handle_request):
        path = f"/{len(self.handlers)}"
        self.handlers[path] = handle_request
        return self.url + path

    def add_response(self, body=b"", **options):
        return self.add_handler(lambda handler: handler.write_response(body, **options))

    def add_redirect(self, location):
        return self.add_response(status_code=302, headers={"Location": location})


@pytest.fixture
def site():
    site = Site()
    with run_loopback_server(site.handle_exchange) as url:
        site.url = url
        yield site
