PUBLIC_ROUTES = {("GET", "/health"), ("POST", "/auth/code"), ("POST", "/auth/verify")}


def list_private_routes(app):
    """Return the method and URL rule of every route of `app` that is not known to be public."""
    routes = {
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }
    return routes - PUBLIC_ROUTES
