"""The identifiers that are the same in both stores."""

from threepot.schemas.entitlement import Plan

DEFAULT_APP_ID = "app.threepot.mobile"
PLAN_BY_PRODUCT_ID = {"threepot.home.monthly": Plan.HOME, "threepot.pro.monthly": Plan.PRO}
