from lovage.flare_support import models, schemas
from lovage.journal.collections import FLARES
from lovage.records.collection import Collection, ParentReference

FLARE_SUPPORT_MESSAGES = Collection(
    "flare-support-messages",
    models.FlareSupportMessage,
    schemas.FlareSupportMessageInput,
    schemas.FlareSupportMessage,
    parent=ParentReference(FLARES, "flare_id"),
)
