import { SetupError } from '../../setup-error.ts';
import { BATCH_SIZE, ONE_PER_LINE, type Entry } from './batch.ts';

const LONGEST_LINE = 32 * 1024 * 1024;
const BATCH_CHARACTERS = 8 * 1024 * 1024;

/**
 * Reads JSON Lines in batches of bounded size, skipping empty lines. A line that is not JSON comes
 * through as its text, to be rejected with its number like any other bad record.
 */
export async function* readJsonLines(
  bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
): AsyncGenerator<Entry[]> {
  let entries: Entry[] = [];
  let characters = 0;
  let position = 0;

  for await (const lines of readLines(bytes)) {
    for (const line of lines) {
      position += 1;
      const text = line.trim();
      if (text === '') continue;
      entries.push(toEntry(position, text));
      characters += line.length;
      if (entries.length < BATCH_SIZE && characters < BATCH_CHARACTERS) continue;
      yield entries;
      entries = [];
      characters = 0;
    }
  }
  if (entries.length > 0) yield entries;
}

/** Gives a chunk's lines together, since awaiting each line would cost as much as parsing it. */
async function* readLines(bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array>) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let unfinished = '';
  let text = '';
  for await (const chunk of bytes) {
    // A chunk can end between CR and LF.
    const followsCr = text.endsWith('\r');
    text = decoder.decode(chunk, { stream: true });
    const lines = (followsCr ? text.replace(/^\n/, '') : text).split(/\r\n?|\n/);
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    if (unfinished.length > LONGEST_LINE) {
      throw new SetupError('A line is longer than 32 MB: write one record on each line.');
    }
    yield lines;
  }
  yield [unfinished + decoder.decode()];
}

function toEntry(position: number, line: string): Entry {
  try {
    return { position, record: JSON.parse(line.endsWith(',') ? line.slice(0, -1) : line) };
  } catch (error) {
    return { position, record: line, fault: explain(line, error as SyntaxError) };
  }
}

function explain(line: string, { message }: SyntaxError): string {
  if (line === '[' || line === '{') return ONE_PER_LINE;
  // The rest of the message quotes the line, which may hold a PIN.
  return message.replace(/,? ?(\.\.\.)?".*| \(line .*/s, '');
}
