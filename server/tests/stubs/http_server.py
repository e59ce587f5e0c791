import socket
import threading
from contextlib import contextmanager

import uvicorn

from dev.stack import WAIT_TIMEOUT_SECONDS


@contextmanager
def serve_app(app):
    """Serve an ASGI app on a free loopback port and yield its URL."""
    # The default keep-alive timeout equals that of httpx, so a request could race the closing of its connection.
    config = uvicorn.Config(
        app, log_config=None, lifespan="off", timeout_keep_alive=WAIT_TIMEOUT_SECONDS, timeout_graceful_shutdown=1
    )
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            yield url
        finally:
            server.should_exit = True
            thread.join()
