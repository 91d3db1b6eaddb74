from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from tests.flare_support.conversation_client import ConversationClient


def test_free_user_gets_403(user):
    assert ConversationClient(user).post_message().status_code == 403


def test_another_users_flare_returns_404(subscriber, other_user):
    flare_id = ConversationClient(other_user).flare_id

    assert ConversationClient(subscriber).post_message(flareId=flare_id).status_code == 404


def test_message_is_stored_before_its_reply(subscriber):
    conversation = ConversationClient(subscriber)
    message_id = str(uuid4())

    reply = conversation.get_reply("Ça hurts 😣", messageId=message_id)

    message, stored_reply = conversation.list_messages()
    assert (message["id"], message["role"], message["text"]) == (message_id, "user", "Ça hurts 😣")
    assert stored_reply == reply


def test_messages_reach_the_phone_through_sync(subscriber):
    conversation = ConversationClient(subscriber)
    cursor = subscriber.get("/sync").json["cursor"]

    reply = conversation.get_reply("It hurts")

    changes = subscriber.get("/sync", query_string={"cursor": cursor}).json["changes"]
    assert [change["id"] for change in changes] == [reply["replyToId"], reply["id"]]


def test_first_reply_is_stored_once(subscriber):
    conversation = ConversationClient(subscriber)

    replies = [conversation.post_message().json, conversation.get_reply("  ")]

    assert replies == conversation.list_messages() * 2


def test_repeated_message_id_returns_the_stored_reply(subscriber):
    conversation = ConversationClient(subscriber)
    message_id = str(uuid4())
    reply = conversation.get_reply("It hurts", messageId=message_id)

    assert conversation.get_reply("It hurts", messageId=message_id) == reply


def test_concurrent_repeats_store_one_message_and_one_reply(subscriber):
    conversation = ConversationClient(subscriber)
    message_id = str(uuid4())

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: conversation.get_reply("Hi", messageId=message_id), range(4)))

    assert len(conversation.list_messages()) == 2


def test_message_id_of_a_different_message_returns_409(subscriber):
    conversation = ConversationClient(subscriber)
    message_id = conversation.get_reply("It hurts")["replyToId"]

    assert conversation.post_message(text="A fever", messageId=message_id).status_code == 409


def test_oversized_text_returns_422(subscriber):
    assert ConversationClient(subscriber).post_message(text="a" * 4001).status_code == 422


def test_request_241_in_an_hour_returns_429(subscriber, create_app_variant):
    conversation = ConversationClient(subscriber)
    subscriber.application = create_app_variant(RATELIMIT_ENABLED=True)

    status_codes = [conversation.post_message().status_code for _ in range(241)]

    assert status_codes == [200] * 240 + [429]
