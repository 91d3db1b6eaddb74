from lovage.journal import models, schemas
from lovage.records.collection import Collection

MEALS = Collection("meals", models.Meal, schemas.MealInput, schemas.Meal, media_field="photo_key")
FLARES = Collection("flares", models.Flare, schemas.FlareInput, schemas.Flare)
STRESS_ENTRIES = Collection(
    "stress-entries", models.StressEntry, schemas.StressEntryInput, schemas.StressEntry
)
