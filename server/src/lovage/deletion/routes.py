from apiflask import APIBlueprint
from flask import current_app
from kombu.exceptions import OperationalError as BrokerError

from lovage.accounts.authentication import get_current_user, revoke_all_sessions
from lovage.clock import get_current_time
from lovage.deletion.cleanup import run_cleanup_command
from lovage.deletion.purge import purge_account
from lovage.records.revisions import commit_changes, increment_revision

deletion_blueprint = APIBlueprint("deletion", __name__, cli_group=None)
deletion_blueprint.cli.add_command(run_cleanup_command)


@deletion_blueprint.delete("/account")
@deletion_blueprint.output({}, status_code=204)
def delete_account() -> str:
    """Revoke every session, free the email and queue the purge of all records and files."""
    user = get_current_user()
    # A new revision makes the other phones pull, which tells them of the deletion.
    increment_revision(user.id)
    user.email = None
    user.deletion_requested_at = get_current_time()
    revoke_all_sessions(user)
    commit_changes()
    try:
        purge_account.delay(user.id)
    except BrokerError:
        current_app.logger.warning("broker is unavailable; the cleanup will purge user %s", user.id)
    return ""
