from threepot.routes.blueprints import create_blueprint

blueprint = create_blueprint("auth", is_public=True)
