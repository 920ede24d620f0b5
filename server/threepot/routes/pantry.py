from io import BytesIO
from typing import Any

from flask import Response, request
from werkzeug.formparser import FormDataParser

from threepot.routes.blueprints import create_blueprint, create_json_response, get_user_id
from threepot.schemas.pantry import DetectionForm, DetectionResponse
from threepot.services.detection import detect_items

blueprint = create_blueprint("pantry")


class InMemoryFormDataParser(FormDataParser):
    """The default parser writes an upload of more than 500 KB to a temporary file."""

    def __init__(self, **options: Any) -> None:
        options["stream_factory"] = lambda **_file_details: BytesIO()
        super().__init__(**options)


@blueprint.before_request
def keep_uploads_in_memory() -> None:
    request.form_data_parser_class = InMemoryFormDataParser


@blueprint.post("/pantry/detect", responses={200: DetectionResponse})
def detect_pantry_items(form: DetectionForm) -> Response:
    """List the foods in a photo. The photo is not stored, and no generation is used."""
    items = detect_items(get_user_id(), form.photo.read(), form.language)
    return create_json_response(DetectionResponse(items=items))
