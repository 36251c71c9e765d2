// Logs say what broke and where, and nothing of who was asking or what they sent.
import { LogController, type FastifyError } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

// The message is left out: SMTP servers quote addresses in theirs, and PostgreSQL quotes values.
const withoutMessage = ({ name, code, message, stack = '' }: FastifyError) => ({
  type: name,
  message: code ?? '',
  stack: (stack.replace(message, '').match(/^ +at .*/gm) ?? []).join('\n'),
});

export const quietLogging = (stream: LogStream) => ({
  logger: { stream, serializers: { err: withoutMessage, req: () => ({}) } },
  logController: new LogController({ disableRequestLogging: true }),
});
