"""Users' reports of bad recipes."""

from uuid import UUID

from sqlalchemy import select

from threepot.errors import ApiError
from threepot.extensions import db
from threepot.models.recipes import RecipeReportRow, RecipeRow
from threepot.schemas.errors import ErrorCode
from threepot.schemas.recipes import RecipeReport, ReportReason
from threepot.services.revisions import lock_user


def save_report(user_id: UUID, recipe_id: UUID, reason: ReportReason) -> None:
    """Keep one report per recipe, with the latest `reason`."""
    lock_user(user_id)
    if not db.session.scalar(select(RecipeRow.id).filter_by(id=recipe_id, user_id=user_id)):
        raise ApiError(ErrorCode.NOT_FOUND, f"The user has no recipe {recipe_id}")
    db.session.merge(RecipeReportRow(recipe_id=recipe_id, user_id=user_id, reason=reason))
    db.session.commit()


def load_reports() -> list[RecipeReport]:
    query = select(RecipeReportRow).order_by(RecipeReportRow.created_at.desc())
    return [RecipeReport.model_validate(row) for row in db.session.scalars(query)]
