import { createServer } from 'node:http';

/** Serves `handleRequest` on a loopback port. `requests` collects what it received. */
export async function startHttpServer(handleRequest) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ url: new URL(request.url, 'http://127.0.0.1'), headers: request.headers });
    handleRequest(request, response);
  });
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
