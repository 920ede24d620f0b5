"""One-time sign-in codes. Nothing here reads `users`, so no result reveals an account."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import delete, func, select, update

from threepot.dependencies import get_services, get_settings
from threepot.errors import ApiError
from threepot.extensions import db
from threepot.models.auth import CodeStatus, SignInCodeRow
from threepot.models.base import get_current_time
from threepot.ports.mailer import MailError
from threepot.schemas.errors import ErrorCode
from threepot.services.sign_in_mail import render_sign_in_mail

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
MAX_CODE_COUNT_BY_WINDOW = {timedelta(hours=1): 5, timedelta(days=1): 20}

logger = logging.getLogger(__name__)


def lock_address(email: str) -> None:
    """Serialize work on `email` until the transaction ends. Take it before any user lock."""
    # An advisory lock, because a new address has no row to lock.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))


def calculate_code_hmac(email: str, code: str) -> str:
    key = get_settings().jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()


def send_code(email: str) -> None:
    """Mail a new code, which replaces the previous one only once the mail is accepted."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    code_id = reserve_code(email, code)
    try:
        get_services().mailer.send_mail(render_sign_in_mail(email, code, CODE_LIFETIME))
    except MailError as error:
        logger.error("Sending a sign-in code failed: %s", error)
        db.session.execute(delete(SignInCodeRow).filter_by(id=code_id))
        db.session.commit()
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "The sign-in mail was not sent") from error
    db.session.execute(update(SignInCodeRow).filter_by(id=code_id).values(status=CodeStatus.SENT))
    db.session.commit()


def reserve_code(email: str, code: str) -> int:
    """Store `code` within the address's limits and return its id. Leaves no transaction open."""
    lock_address(email)
    check_address_limits(email)
    code_row = SignInCodeRow(email=email, code_hmac=calculate_code_hmac(email, code))
    db.session.add(code_row)
    db.session.flush()
    code_id = code_row.id
    db.session.commit()
    return code_id


def check_address_limits(email: str) -> None:
    for window, max_code_count in MAX_CODE_COUNT_BY_WINDOW.items():
        count_query = select(func.count()).where(
            SignInCodeRow.email == email, SignInCodeRow.created_at > get_current_time() - window
        )
        if db.session.scalars(count_query).one() >= max_code_count:
            raise ApiError(
                ErrorCode.RATE_LIMITED,
                f"email is limited to {max_code_count} codes in {window // timedelta(hours=1)} h",
            )


def consume_code(email: str, code: str) -> None:
    """Lock the address and mark its code as used. The caller commits."""
    lock_address(email)
    code_row = find_active_code(email)
    if code_row is not None:
        check_code_limits(code_row)
        if hmac.compare_digest(code_row.code_hmac, calculate_code_hmac(email, code)):
            code_row.status = CodeStatus.USED
            return
        code_row.attempt_count += 1
        db.session.commit()
    raise ApiError(ErrorCode.INVALID_CODE, "code does not match the active code of email")


def find_active_code(email: str) -> SignInCodeRow | None:
    """Return the latest sent code unless it is used. Earlier codes never become active again."""
    code_row = db.session.scalar(
        select(SignInCodeRow)
        .where(SignInCodeRow.email == email, SignInCodeRow.status != CodeStatus.SENDING)
        .order_by(SignInCodeRow.id.desc())
        .limit(1)
    )
    return code_row if code_row and code_row.status == CodeStatus.SENT else None


def check_code_limits(code_row: SignInCodeRow) -> None:
    if get_current_time() >= code_row.created_at + CODE_LIFETIME:
        raise ApiError(ErrorCode.CODE_EXPIRED, "code has expired; request a new one")
    if code_row.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_ATTEMPTS,
            f"code is locked after {MAX_ATTEMPT_COUNT} failed attempts; request a new one",
        )


def delete_address_codes(email: str) -> None:
    """Lock the address and delete its codes. The caller commits."""
    lock_address(email)
    db.session.execute(delete(SignInCodeRow).filter_by(email=email))


def delete_expired_codes() -> None:
    """Delete the rows that no per-address limit counts any more."""
    cutoff_time = get_current_time() - max(MAX_CODE_COUNT_BY_WINDOW)
    db.session.execute(delete(SignInCodeRow).where(SignInCodeRow.created_at <= cutoff_time))
    db.session.commit()
