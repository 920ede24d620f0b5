"""The product ids, which are the same in both stores."""

from threepot.schemas.entitlement import Plan

PLAN_BY_PRODUCT_ID = {"threepot.home.monthly": Plan.HOME, "threepot.pro.monthly": Plan.PRO}
