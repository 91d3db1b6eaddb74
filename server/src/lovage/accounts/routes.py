from apiflask import APIBlueprint
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from lovage.accounts import schemas
from lovage.accounts.authentication import (
    allow_anonymous,
    create_token,
    lock_user,
    revoke_current_session,
)
from lovage.accounts.hashing import hash_secret, verify_secret
from lovage.accounts.models import User
from lovage.accounts.password_reset import reset_password, send_reset_code
from lovage.database import db
from lovage.errors import ApiError
from lovage.profiles.models import Profile
from lovage.profiles.schemas import DEFAULT_RISK_TIME
from lovage.rate_limits import get_email_and_address_key, get_email_key, is_unauthorized, limiter

accounts_blueprint = APIBlueprint("accounts", __name__)


def build_account(user: User) -> schemas.Account:
    profile = db.session.scalar(select(Profile).filter_by(user_id=user.id))
    return schemas.Account(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        risk_time=profile.risk_time if profile else DEFAULT_RISK_TIME,
        disclaimer_accepted_at=profile.disclaimer_accepted_at if profile else None,
        deletion_requested_at=user.deletion_requested_at,
    )


def start_session(user: User) -> schemas.Session:
    token = create_token(user)
    db.session.commit()
    return schemas.Session(token=token, user=build_account(user))


@accounts_blueprint.post("/auth/signup")
@allow_anonymous
@limiter.limit("30 per hour")
@accounts_blueprint.input(schemas.SignUpInput, arg_name="body")
@accounts_blueprint.output(schemas.Session, status_code=201)
def sign_up(body: schemas.SignUpInput) -> schemas.Session:
    user = User(email=body.email, password_hash=hash_secret(body.password))
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError:
        raise ApiError(409, "email_taken", "email already has an account") from None
    return start_session(user)


@accounts_blueprint.post("/auth/signin")
@allow_anonymous
@limiter.limit("60 per minute")
@limiter.limit("10 per 15 minutes", key_func=get_email_and_address_key, deduct_when=is_unauthorized)
@limiter.limit("100 per hour", key_func=get_email_key, deduct_when=is_unauthorized)
@accounts_blueprint.input(schemas.SignInInput, arg_name="body")
@accounts_blueprint.output(schemas.Session)
def sign_in(body: schemas.SignInInput) -> schemas.Session:
    user = lock_user(body.email)
    is_match = verify_secret(body.password, user.password_hash if user else None)
    if user is None or not is_match:
        raise ApiError(401, "invalid_credentials", "email or password is incorrect")
    return start_session(user)


@accounts_blueprint.post("/auth/signout")
@accounts_blueprint.output({}, status_code=204)
def sign_out() -> str:
    revoke_current_session()
    db.session.commit()
    return ""


@accounts_blueprint.post("/auth/reset-request")
@allow_anonymous
@limiter.limit("30 per hour")
@limiter.limit("5 per hour; 15 per day", key_func=get_email_key)
@accounts_blueprint.input(schemas.ResetRequestInput, arg_name="body")
@accounts_blueprint.output({}, status_code=204)
def request_password_reset(body: schemas.ResetRequestInput) -> str:
    send_reset_code.delay(body.email)
    return ""


@accounts_blueprint.post("/auth/reset-confirm")
@allow_anonymous
@limiter.limit("60 per hour")
@accounts_blueprint.input(schemas.ResetConfirmInput, arg_name="body")
@accounts_blueprint.output(schemas.Session)
def confirm_password_reset(body: schemas.ResetConfirmInput) -> schemas.Session:
    return start_session(reset_password(body.email, body.code, body.password))
