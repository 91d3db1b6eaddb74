"""Generated sequences of edits and deletions of one record, as several phones would send them."""

from typing import NamedTuple
from uuid import uuid4

from hypothesis import HealthCheck, given, settings, strategies


class Mutation(NamedTuple):
    second: int
    # None for a deletion.
    name: str | None


# Few distinct seconds, so that many sequences have a tie.
MUTATIONS = strategies.builds(
    Mutation, strategies.integers(0, 3), strategies.sampled_from(["Toast", "Soup", None])
)


def send_mutation(user, meal_id, mutation):
    updated_at = f"2026-05-27T08:00:0{mutation.second}Z"
    if mutation.name is None:
        user.delete_record("meals", meal_id, updated_at)
    else:
        user.put_record("meals", meal_id, name=mutation.name, updatedAt=updated_at)


# The examples share one user, and each has its own record.
@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(strategies.lists(MUTATIONS, min_size=1, max_size=5))
def test_pull_has_only_the_winning_mutation(user, mutations):
    meal_id = uuid4()
    cursor = user.get("/sync").json["cursor"]
    # The latest wins. On a tie a deletion wins, and then the first to arrive.
    expected = max(mutations, key=lambda mutation: (mutation.second, mutation.name is None))

    for mutation in mutations:
        send_mutation(user, meal_id, mutation)

    [change] = user.get(f"/sync?cursor={cursor}").json["changes"]
    pulled_name = change["record"]["name"] if change["record"] else None
    assert pulled_name == expected.name
