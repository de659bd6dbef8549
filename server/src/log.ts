import { pino, type DestinationStream, type Logger } from 'pino';

/** A database error's other fields quote the row, patient and all, so only these are logged. */
function serializeError({ name, message, code, stack }: NodeJS.ErrnoException): object {
  return { name, message, code, stack };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
