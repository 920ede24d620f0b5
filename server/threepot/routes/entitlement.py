from threepot.routes.blueprints import create_blueprint

blueprint = create_blueprint("entitlement")
