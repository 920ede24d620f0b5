"""Flask extensions. `create_app` binds them to an application."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from threepot.models import Base

db = SQLAlchemy(metadata=Base.metadata)
limiter = Limiter(get_remote_address)
migrate = Migrate()
socketio = SocketIO()
