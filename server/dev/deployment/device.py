from dataclasses import dataclass
from typing import Any
from uuid import uuid4

import requests
from socketio import SimpleClient

from dev.deployment.processes import TIMEOUT_SECONDS
from threepot.schemas.generations import GenerationRequest
from threepot.schemas.locale import Language
from threepot.schemas.pantry import PantryEntry


@dataclass(frozen=True)
class Device:
    """A signed-in client that reaches the server over the network."""

    server_url: str
    token: str

    def send_request(
        self, method: str, path: str, body: dict[str, Any] | None = None
    ) -> requests.Response:
        return requests.request(
            method,
            self.server_url + path,
            json=body,
            headers={"Authorization": f"Bearer {self.token}", "Connection": "close"},
            timeout=TIMEOUT_SECONDS,
        )

    def request_generation(self) -> requests.Response:
        request = GenerationRequest(
            id=uuid4(),
            pantry=[PantryEntry(name=name) for name in ["chicken", "onion", "rice"]],
            country="ZA",
            currency="ZAR",
            language=Language.ENGLISH,
        )
        return self.send_request("POST", "/generations", request.model_dump(mode="json"))

    def connect_socket(self) -> SimpleClient:
        socket = SimpleClient(
            reconnection=False, handle_sigint=False, request_timeout=TIMEOUT_SECONDS
        )
        socket.connect(
            self.server_url,
            auth={"token": self.token},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        return socket
