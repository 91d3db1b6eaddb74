"""`flask toilets seed`, `import`, `list` and `remove`."""

from pathlib import Path

import click
from flask.cli import with_appcontext
from sqlalchemy import func, select

from lovage.database import db
from lovage.toilets import datasets
from lovage.toilets.bundled_data import seed_bundled_data
from lovage.toilets.credits import OPENSTREETMAP_CREDIT
from lovage.toilets.import_checks import validate_axis_order, validate_replacement
from lovage.toilets.models import Toilet, ToiletDataset
from lovage.toilets.readers.import_file import ParsedFile, parse_file
from lovage.toilets.readers.results import ToiletImportError
from lovage.toilets.schemas import SourceCredit


def print_row_details(parsed_file: ParsedFile) -> None:
    if parsed_file.ignored_columns:
        click.echo(f"ignored columns: {', '.join(parsed_file.ignored_columns)}")
    for row in parsed_file.rejected_rows:
        click.echo(f"rejected {row.reference}: {row.cause}")
    for cause, row_count in parsed_file.skipped_counts.most_common():
        click.echo(f"skipped {row_count}: {cause}")


def get_default_credit(dataset_name: str, parsed_file: ParsedFile) -> SourceCredit:
    if parsed_file.is_openstreetmap:
        return OPENSTREETMAP_CREDIT
    if dataset := db.session.get(ToiletDataset, dataset_name):
        return SourceCredit(text=dataset.credit, url=dataset.credit_url)
    return SourceCredit(text=Path(dataset_name).stem.replace("_", " ").title(), url=None)


@click.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--name", help="The dataset to create or replace; FILE's name by default.")
@click.option("--credit", "credit_text", help="The source and licence, as shown in the app.")
@click.option("--credit-url", help="A link to the source or its licence.")
@click.option("--force", is_flag=True, help="Skip the checks of area and axis order.")
@with_appcontext
def import_toilets(
    file: Path, name: str | None, credit_text: str | None, credit_url: str | None, force: bool
) -> None:
    """Load the toilets in FILE: an OpenStreetMap .osm.pbf, Overpass JSON or CSV."""
    dataset_name = name or file.name
    click.echo(f"reading {file}", err=True)
    try:
        parsed_file = parse_file(file, lambda count: click.echo(f"read {count} rows", err=True))
        print_row_details(parsed_file)
        toilets = list(parsed_file.toilets.values())
        if not toilets:
            raise ToiletImportError(f"none of {parsed_file.row_count} rows is a usable toilet")
        datasets.lock_datasets()
        if not force:
            validate_axis_order(toilets)
            validate_replacement(dataset_name, toilets)
    except ToiletImportError as error:
        raise click.ClickException(f"nothing was imported: {error}") from error

    default_credit = get_default_credit(dataset_name, parsed_file)
    credit = SourceCredit(
        text=credit_text or default_credit.text, url=credit_url or default_credit.url
    )
    click.echo(f"writing dataset {dataset_name!r} with --credit {credit.text!r}", err=True)
    datasets.replace_dataset(dataset_name, credit, toilets)
    db.session.commit()
    click.echo(
        f"{parsed_file.row_count} rows: {len(toilets)} imported,"
        f" {parsed_file.skipped_counts.total()} skipped, {len(parsed_file.rejected_rows)} rejected"
    )


@click.command("seed")
@with_appcontext
def seed_toilets() -> None:
    """Load the bundled toilets and localities, unless they are up to date."""
    file_names = seed_bundled_data()
    click.echo(f"loaded {', '.join(file_names)}" if file_names else "bundled data is up to date")


@click.command("list")
@with_appcontext
def list_datasets() -> None:
    """Print each dataset's name, toilet count, import date and credit."""
    rows = db.session.execute(
        select(ToiletDataset, func.count(Toilet.id))
        .outerjoin(Toilet)
        .group_by(ToiletDataset.name)
        .order_by(ToiletDataset.name)
    )
    for dataset, toilet_count in rows:
        import_date = dataset.imported_at.date()
        click.echo(f"{dataset.name}\t{toilet_count} toilets\t{import_date}\t{dataset.credit}")


@click.command("remove")
@click.argument("name")
@with_appcontext
def remove_dataset(name: str) -> None:
    """Delete the imported dataset NAME and its toilets."""
    datasets.lock_datasets()
    dataset = db.session.get(ToiletDataset, name)
    if dataset is None or dataset.checksum is not None:
        raise click.ClickException(f"no imported dataset has name {name!r}")
    datasets.delete_dataset(name)
    db.session.commit()
    click.echo(f"removed dataset {name!r}")
