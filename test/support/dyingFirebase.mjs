#!/usr/bin/env node
// Stands in for `firebase emulators:start`. Like it, this opens a hub, holds calls to functions
// that have not loaded, and starts Firestore in a process group of its own. Then it is killed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';

const { hub, functions, firestore } = JSON.parse(readFileSync('firebase.json', 'utf8')).emulators;
const listen = `require('node:net').createServer().listen(${firestore.port}, '127.0.0.1', console.log)`;
const java = spawn(process.execPath, ['-e', listen], { detached: true });

createServer(() => {}).listen(functions.port, functions.host);
createServer((_, reply) => reply.end(JSON.stringify({ firestore: { pid: java.pid } }))).listen(
  hub.port,
  hub.host,
);
await once(java.stdout, 'data');
writeFileSync('firestore.pid', String(java.pid));
setTimeout(() => process.kill(process.pid, 'SIGKILL'), 2000);
