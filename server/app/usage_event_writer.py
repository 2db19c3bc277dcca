"""Stores concurrent usage events with one statement, which costs less than one for each."""

import asyncio

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from app.database import Row, execute_statement
from app.models import UsageEvent

BATCH_WINDOW_SECONDS = 0.01

# `inline` omits the RETURNING clause for the generated id.
INSERT_STATEMENT = insert(UsageEvent).inline()


class UsageEventWriter:
    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._batch_rows: list[Row] = []
        self._batch_task: asyncio.Task[None] | None = None

    async def write_row(self, **row: object) -> None:
        """Return once `row` is committed. A failure is raised for every row of its batch."""
        self._batch_rows.append(row)
        if self._batch_task is None:
            self._batch_task = asyncio.create_task(self._insert_batch())
        # One cancelled request must not cancel the rows of the others.
        await asyncio.shield(self._batch_task)

    async def _insert_batch(self) -> None:
        await asyncio.sleep(BATCH_WINDOW_SECONDS)
        rows = self._batch_rows
        self._batch_rows = []
        self._batch_task = None
        await execute_statement(self._engine, INSERT_STATEMENT, rows)
