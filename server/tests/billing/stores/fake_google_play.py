"""Google's token endpoint and the Play Developer API, as Google documents them."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt
from flask import Blueprint, Flask, request

from tests.accounts import DELETED_ACCOUNT_ID

CLIENT_EMAIL = "billing@example.com"
PURCHASES_PATH = "/androidpublisher/v3/applications/app.threepot.mobile/purchases"
ORDER_ID = "GPA.3300-0000-0000-00001"


def create_line_item(plan="home", order_id=ORDER_ID, days_until_expiry=30, **fields):
    expiry_time = datetime.now(UTC) + timedelta(days=days_until_expiry)
    return {
        "productId": f"threepot.{plan}.monthly",
        "expiryTime": expiry_time.strftime("%Y-%m-%dT%H:%M:%S.000Z"),
        "latestSuccessfulOrderId": order_id,
        "autoRenewingPlan": {"autoRenewEnabled": True},
        **fields,
    }


def create_error_response(status, reason):
    error = {"domain": "androidpublisher", "reason": reason, "message": "The request failed."}
    return {"error": {"code": status, "message": error["message"], "errors": [error]}}, status


class FakeGooglePlay:
    def __init__(self, service_account_public_key):
        self.service_account_key = jwt.Key.load(service_account_public_key, "RS256")
        self.access_tokens = []
        self.purchases = {}
        # By view name: a response that replaces the normal one.
        self.error_responses = {}
        api = Blueprint("api", __name__, url_prefix=PURCHASES_PATH)
        api.before_request(self.check_access_token)
        api.get("/subscriptionsv2/tokens/<token>")(self.get_purchase)
        api.post("/subscriptions/<product_id>/tokens/<token>:acknowledge")(
            self.acknowledge_purchase
        )
        self.app = Flask(__name__)
        self.app.before_request(self.get_error_response)
        self.app.post("/token")(self.exchange_assertion)
        self.app.register_blueprint(api)

    def save_purchase(self, token, *line_items, state="ACTIVE", **fields):
        """Create the purchase, or update it and keep its other fields."""
        initial_fields = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": DELETED_ACCOUNT_ID},
        }
        self.purchases.setdefault(token, initial_fields).update(
            subscriptionState=f"SUBSCRIPTION_STATE_{state}",
            lineItems=line_items or [create_line_item()],
            **fields,
        )

    def is_acknowledged(self, token):
        return self.purchases[token]["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"

    def get_error_response(self):
        return self.error_responses.get(str(request.endpoint).removeprefix("api."))

    def exchange_assertion(self):
        claims = jwt.decode(
            request.form["assertion"],
            self.service_account_key,
            audience=request.base_url,
            issuer=CLIENT_EMAIL,
        )
        if (
            request.form["grant_type"] != "urn:ietf:params:oauth:grant-type:jwt-bearer"
            or claims["scope"] != "https://www.googleapis.com/auth/androidpublisher"
            or claims["exp"] - claims["iat"] > 3600
        ):
            return {"error": "invalid_grant"}, 400
        self.access_tokens.append(uuid4().hex)
        return {"access_token": self.access_tokens[-1], "expires_in": 3599, "token_type": "Bearer"}

    def check_access_token(self):
        is_authorized = request.authorization.token in self.access_tokens
        return None if is_authorized else create_error_response(401, "authError")

    def get_purchase(self, token):
        return self.purchases.get(token) or create_error_response(404, "notFound")

    def acknowledge_purchase(self, product_id, token):
        purchase = self.purchases[token]
        if product_id not in [item["productId"] for item in purchase["lineItems"]]:
            return create_error_response(400, "purchaseTokenMismatch")
        purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return "", 204
