import { once } from 'node:events'
import { createServer, request as forward } from 'node:http'
import { connect, type Socket } from 'node:net'

/** The least sticky of proxies: each request and each socket goes to the next of `ports`. It retries nothing. */
export async function openBalancer(ports: () => number[]) {
  // Each socket's path has its own turn, so that the parties of a call are sure to be apart.
  const turns = {}
  function next(queue = 'requests') {
    turns[queue] = (turns[queue] ?? 0) + 1
    return { host: '127.0.0.1', port: ports()[turns[queue] % ports().length] }
  }
  const connections = new Set<Socket>()

  const proxy = createServer((request, response) => {
    const { method, url: path, headers } = request
    const fail = () => response.destroy()
    const onward = forward({ ...next(), method, path, headers, agent: false }, (answer) =>
      answer.on('error', fail).pipe(response.writeHead(answer.statusCode, answer.headers)),
    )
    request.pipe(onward.on('error', fail))
    response.on('close', () => onward.destroy())
  })
  // Closing an idle connection would race with a request that reuses it.
  proxy.keepAliveTimeout = 0
  proxy.on('connection', (socket) => connections.add(socket.on('close', () => connections.delete(socket))))
  proxy.on('upgrade', ({ url, headers }, socket) => {
    const onward = connect(next(url))
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`)
    onward.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`)
    socket.on('error', () => onward.destroy()).pipe(onward)
    onward.on('error', () => socket.destroy()).pipe(socket)
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    close() {
      proxy.close()
      for (const socket of connections) socket.destroy()
    },
  }
}
