"""`flask entitlements grant` and `flask entitlements revoke`."""

from datetime import timedelta
from uuid import UUID

import click
from flask.cli import with_appcontext
from sqlalchemy import select

from lovage.accounts.models import User
from lovage.clock import get_current_time
from lovage.database import db
from lovage.entitlements.access import grant_entitlement, revoke_entitlement

OPERATOR_PRODUCT_ID = "operator_grant"


def get_user_id(email: str) -> UUID:
    user_id = db.session.scalar(select(User.id).filter_by(email=email.strip().lower()))
    if user_id is None:
        raise click.ClickException(f"no account has email {email!r}")
    return user_id


@click.command("grant")
@click.argument("email")
@click.option("--days", type=click.IntRange(1, 36500), help="Duration; unlimited by default.")
@with_appcontext
def grant_access(email: str, days: int | None) -> None:
    """Give the account with EMAIL a subscription."""
    expires_at = get_current_time() + timedelta(days=days) if days else None
    grant_entitlement(get_user_id(email), OPERATOR_PRODUCT_ID, expires_at)
    click.echo(f"granted a subscription to {email}")


@click.command("revoke")
@click.argument("email")
@with_appcontext
def revoke_access(email: str) -> None:
    """End the subscription of the account with EMAIL."""
    revoke_entitlement(get_user_id(email))
    click.echo(f"revoked the subscription of {email}")
