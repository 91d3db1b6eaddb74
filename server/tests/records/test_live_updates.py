import pytest

from tests.api_user import PASSWORD, ApiUser


def connect_socket(app, auth):
    return app.extensions["socketio"].test_client(app, auth=auth)


def list_events(socket):
    return [(event["name"], *event["args"]) for event in socket.get_received()]


@pytest.fixture
def socket(app, user):
    return connect_socket(app, {"token": user.token})


def test_put_sends_only_the_revision(user, socket):
    user.create_record("meals")

    assert list_events(socket) == [("revision", {"revision": 1})]


def test_cascading_delete_sends_cursor_of_next_pull(user, socket):
    flare = user.create_record("flares")
    user.create_record("flare-support-messages", flareId=flare["id"])
    socket.get_received()

    user.delete_record("flares", flare["id"])

    assert list_events(socket) == [("revision", {"revision": user.get("/sync").json["cursor"]})]


def test_account_deletion_sends_revision(user, socket):
    user.delete("/account")

    assert list_events(socket) == [("revision", {"revision": 1})]


def test_rejected_write_sends_nothing(user, socket):
    user.put_record("meals", photoKey="missing")

    assert list_events(socket) == []


def test_write_of_other_user_sends_nothing(other_user, socket):
    other_user.create_record("meals")

    assert list_events(socket) == []


@pytest.mark.parametrize(
    "auth", [None, {}, {"token": "invalid"}, {"token": 1}, {"token": "\ud83d"}]
)
def test_connection_without_valid_token_is_refused(app, auth):
    assert not connect_socket(app, auth).is_connected()


def test_connection_with_revoked_token_is_refused(app, user):
    user.post("/auth/signout")

    assert not connect_socket(app, {"token": user.token}).is_connected()


def test_password_reset_stops_updates_to_open_socket(create_app_variant, mailbox, user):
    app = create_app_variant(MAIL_PORT=mailbox.port)
    socket = connect_socket(app, {"token": user.token})
    app.test_client().post("/auth/reset-request", json={"email": user.email})
    body = {"email": user.email, "code": mailbox.get_reset_code(), "password": PASSWORD}
    session = app.test_client().post("/auth/reset-confirm", json=body).json

    ApiUser(app, session).create_record("meals")

    assert list_events(socket) == []
