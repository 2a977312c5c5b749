import { Firestore, GrpcStatus } from 'firebase-admin/firestore';

// When two transactions collide, one is ended, and the SDK runs it again. If that happens during a
// read, the emulator reports it in words of its own, which the SDK does not know to retry.
const { runTransaction } = Firestore.prototype;

Firestore.prototype.runTransaction = function (work, options) {
  const asAborted = (error) => {
    if (/Transaction is invalid or closed/.test(error.message)) error.code = GrpcStatus.ABORTED;
    throw error;
  };
  return runTransaction.call(this, (tx) => work(tx).catch(asAborted), options);
};
