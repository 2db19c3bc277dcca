"""Prints the OpenAPI document: `python -m app.export_openapi > openapi.json`."""

import json

from app.config import Settings
from app.main import create_app

if __name__ == "__main__":
    # `model_construct` takes the defaults without reading or validating the environment.
    app = create_app(Settings.model_construct())
    print(json.dumps(app.openapi(), indent=2))
