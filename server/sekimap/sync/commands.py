import click
from flask.cli import with_appcontext

from sekimap.database import db
from sekimap.sync.cursors import advance_epoch


@click.command("advance-epoch")
@with_appcontext
def advance_epoch_command() -> None:
    """Make every device pull everything again. Run it after restoring a backup."""
    advance_epoch()
    db.session.commit()
    click.echo("Advanced the sync epoch")
