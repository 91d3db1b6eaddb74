"""Write the body of GET /catalog to standard output, for the app's tests and benchmarks."""

import sys

from lovage.foods.catalog_document import build_catalog_document

if __name__ == "__main__":
    sys.stdout.buffer.write(build_catalog_document().body)
