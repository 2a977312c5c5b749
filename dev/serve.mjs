// Usage: node dev/serve.mjs FOLDER PORT. Serves a web build on loopback.
import { createServer } from 'node:http';
import sirv from 'sirv';

const [folder, port] = process.argv.slice(2);
createServer(sirv(folder, { maxAge: 3600 })).listen(Number(port), '127.0.0.1');
