import json

from werkzeug import Request, Response

from tests.fakes.ingredient_detector import build_detected_item
from tests.fakes.recipe_generator import build_recipe, build_selection


def build_json_response(body):
    return Response(json.dumps(body), mimetype="application/json")


def build_completion(content, finish_reason="stop", **message_fields):
    message = {"role": "assistant", "content": content, **message_fields}
    return {"choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]}


class FakeChatServer:
    """A WSGI application that speaks the chat-completions protocol."""

    def __init__(self):
        self.outputs = {
            "dish_selection": build_selection(),
            "recipe": build_recipe(),
            "detected_ingredients": {"items": [build_detected_item("eggs")]},
        }
        # Builds the response body from the output's JSON text.
        self.build_body = build_completion
        # WSGI applications that answer the next requests instead, one request each.
        self.queued_responses = []
        self.requests = []

    def __call__(self, environ, start_response):
        request = Request(environ)
        output = self.outputs[get_schema_name(request.json)]
        self.requests.append(request)
        if self.queued_responses:
            return self.queued_responses.pop(0)(environ, start_response)
        return build_json_response(self.build_body(json.dumps(output)))(environ, start_response)

    def get_bodies(self, schema_name):
        bodies = [request.json for request in self.requests]
        return [body for body in bodies if get_schema_name(body) == schema_name]

    def get_user_data(self, schema_name):
        return [json.loads(body["messages"][1]["content"]) for body in self.get_bodies(schema_name)]


def get_schema_name(body):
    return body["response_format"]["json_schema"]["name"]
