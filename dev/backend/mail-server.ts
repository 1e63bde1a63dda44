import {buffer as readBuffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import type {RecordedMessage} from '../control-api';
import {listenOnLoopback} from './loopback';

export async function startMailServer() {
  const emails: RecordedMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, callback) {
      readBuffer(stream)
        .then(PostalMime.parse)
        .then(({text = ''}) => {
          emails.push(
            ...envelope.rcptTo.map(({address}) => ({
              to: address,
              text: text.trim(),
            })),
          );
          callback();
        }, callback);
    },
  });
  // A client process that is killed mid-session resets its connection.
  smtpServer.on('error', () => {});
  return {
    url: `smtp://${await listenOnLoopback(smtpServer.server)}`,
    emails,
    stopServer: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
