"""Records the SQL that an application executes, for tests and benchmarks."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def observe_queries(callback: Callable[[str], object]) -> Iterator[None]:
    """Call `callback` with each SQL statement, before it executes."""

    def handle_execute(statement: str, **_: object) -> None:
        callback(statement)

    event.listen(Engine, "before_cursor_execute", handle_execute, named=True)
    try:
        yield
    finally:
        event.remove(Engine, "before_cursor_execute", handle_execute)


def record_queries(action: Callable[[], object]) -> list[str]:
    statements: list[str] = []
    with observe_queries(statements.append):
        action()
    return statements
