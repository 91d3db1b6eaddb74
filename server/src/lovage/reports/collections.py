from lovage.records.collection import Collection
from lovage.reports import models, schemas

REPORTS = Collection(
    "reports", models.Report, schemas.ReportInput, schemas.Report, media_field="pdf_key"
)
