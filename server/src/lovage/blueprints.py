"""Every blueprint that the production API serves."""

from lovage.accounts.routes import accounts_blueprint
from lovage.articles.routes import articles_blueprint
from lovage.deletion.routes import deletion_blueprint
from lovage.entitlements.routes import entitlements_blueprint
from lovage.experiments.routes import experiments_blueprint
from lovage.flare_support.routes import flare_support_blueprint
from lovage.foods.routes import foods_blueprint
from lovage.health.routes import health_blueprint
from lovage.media.routes import media_blueprint
from lovage.meditations.routes import meditations_blueprint
from lovage.patterns.routes import patterns_blueprint
from lovage.recipes.routes import recipes_blueprint
from lovage.snap_check.routes import snap_check_blueprint
from lovage.sync.routes import sync_blueprint
from lovage.toilets.routes import toilets_blueprint
from lovage.voice.routes import voice_blueprint

BLUEPRINTS = [
    accounts_blueprint,
    articles_blueprint,
    deletion_blueprint,
    entitlements_blueprint,
    experiments_blueprint,
    flare_support_blueprint,
    foods_blueprint,
    health_blueprint,
    media_blueprint,
    meditations_blueprint,
    patterns_blueprint,
    recipes_blueprint,
    snap_check_blueprint,
    sync_blueprint,
    toilets_blueprint,
    voice_blueprint,
]
