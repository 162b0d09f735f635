/** A fault that whoever runs the command can mend. Its message is one sentence saying how. */
export class SetupError extends Error {}

/** Runs a command, and ends the process with the sentence alone on a `SetupError`. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

export function errorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

/** For `.catch`: puts the usual reasons why PostgreSQL cannot be used into words. */
export function explainDatabaseFailure(databaseUrl: string) {
  const { host = '', username = '', pathname = '' } = URL.parse(databaseUrl) ?? {};
  const name = pathname.slice(1);

  return (error: unknown): never => {
    switch (errorCode(error)) {
      case 'ECONNREFUSED':
      case 'ENOTFOUND':
      case 'EAI_AGAIN':
      case 'ETIMEDOUT':
        throw new SetupError(
          `PostgreSQL does not answer at ${host}: start it, or set DATABASE_URL to your server's address.`,
        );
      case '28P01':
      case '28000':
        throw new SetupError(
          `PostgreSQL at ${host} refused the login of "${username}": put the right user and password in DATABASE_URL.`,
        );
      case '3D000':
        throw new SetupError(
          `PostgreSQL at ${host} has no database "${name}": create it, or correct DATABASE_URL.`,
        );
      case '42501':
        throw new SetupError(
          `The PostgreSQL role "${username}" may not set up "${name}": give it CREATEDB and ownership, or put another role in DATABASE_URL.`,
        );
      default:
        // pg gives no code when the server asks for a password and the address holds none.
        throw error instanceof Error && error.message.startsWith('SASL:')
          ? new SetupError(`PostgreSQL at ${host} asks for a password: add it to DATABASE_URL.`)
          : error;
    }
  };
}

/** For `.catch` on a `listen`. */
export function explainBusyPort(port: number, setting: string) {
  return (error: unknown): never => {
    if (errorCode(error) !== 'EADDRINUSE') throw error;
    throw new SetupError(`Port ${port} is busy: stop what uses it, or set ${setting} to another.`);
  };
}
