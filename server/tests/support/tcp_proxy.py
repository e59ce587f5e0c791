import socket
import socketserver
import threading
from contextlib import contextmanager, suppress

from sqlalchemy import make_url


class TcpProxy(socketserver.ThreadingTCPServer):
    """Forwards connections to the server at `target_url`, so that a test can drop them."""

    daemon_threads = True
    request_queue_size = 64

    def __init__(self, target_url, default_port):
        super().__init__(("127.0.0.1", 0), None)
        url = make_url(target_url)
        self._target_address = (url.host or "127.0.0.1", url.port or default_port)
        self._sockets = set()
        self._is_available = True
        self.url = url.set(host="127.0.0.1", port=self.server_address[1]).render_as_string(hide_password=False)
        threading.Thread(target=self.serve_forever, args=(0.05,), daemon=True).start()

    def __exit__(self, *exception):
        self.shutdown()
        self.drop_connections()
        self.server_close()

    def drop_connections(self):
        for connection in list(self._sockets):
            _shut_down(connection)

    @contextmanager
    def simulate_outage(self):
        self._is_available = False
        self.drop_connections()
        try:
            yield
        finally:
            self._is_available = True

    def finish_request(self, request, client_address):
        self._sockets.add(request)
        if self._is_available:
            with socket.create_connection(self._target_address) as upstream:
                reverse_thread = threading.Thread(target=_forward_bytes, args=(upstream, request), daemon=True)
                reverse_thread.start()
                _forward_bytes(request, upstream)
                reverse_thread.join()
        self._sockets.discard(request)


def _forward_bytes(source, destination):
    with suppress(OSError):
        destination.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        while chunk := source.recv(65536):
            destination.sendall(chunk)
    _shut_down(destination)


def _shut_down(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
