import { openWire } from './wire.ts';

/**
 * Tells `witness` of each statement, `before` PostgreSQL has it and `after` it has run but before
 * the server knows. A commit is told as `commit of` all that its transaction did.
 */
export function openDatabaseWire(databaseUrl, witness) {
  return openWire(databaseUrl, () => {
    let transaction = null;
    let statement = '';

    return {
      sent(bytes) {
        statement = bytes.toString('latin1').replaceAll('"', '');
        if (/^Q.{4}(begin|start transaction)/is.test(statement)) transaction = [];
        transaction?.push(statement);
        if (/^Q.{4}commit/is.test(statement)) statement = `commit of ${transaction?.join(' ')}`;
        if (/^(commit of|Q.{4}rollback.$)/is.test(statement)) transaction = null;
        witness(`before ${statement}`);
        return bytes;
      },
      answered(bytes) {
        witness(`after ${statement}`);
        return bytes;
      },
    };
  });
}
