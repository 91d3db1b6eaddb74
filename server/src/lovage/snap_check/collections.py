from lovage.records.collection import Collection
from lovage.snap_check import models, schemas

FODMAP_CHECKS = Collection(
    "fodmap-checks",
    models.FodmapCheck,
    schemas.FodmapCheckInput,
    schemas.FodmapCheck,
    media_field="photo_key",
)
