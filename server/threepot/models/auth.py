from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from threepot.models.base import Base, create_user_id_column, get_current_time


class CodeStatus(StrEnum):
    # Counts towards the limits but cannot be verified: a failed send refunds its allowance, so
    # attempts on an unsent code would be unlimited.
    SENDING = auto()
    SENT = auto()
    USED = auto()


class SignInCodeRow(Base):
    """The row outlives its code, because the per-address limits count rows."""

    __tablename__ = "sign_in_codes"

    # Sequential, so that the latest code does not depend on the clocks of several hosts.
    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    code_hmac: Mapped[str]
    status: Mapped[CodeStatus] = mapped_column(default=CodeStatus.SENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SessionRow(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = create_user_id_column(index=True)
    expires_at: Mapped[datetime]
