import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

export interface FileKinds {
  mimeTypes: string[];
  extensions: string[];
}

/** Opens the system's picker, and gives null if the user leaves it. Call it straight from a tap. */
export async function pickFile({ mimeTypes }: FileKinds): Promise<PickedFile | null> {
  const { result: file } = await File.pickFileAsync({ mimeTypes });
  if (!file) return null;
  // On Android `name` is the end of a document's id: `primary:sim.csv`, or only `msf:1042`.
  const name = /[^:]+\.\w+$/.exec(file.name)?.[0] ?? '';
  return { name, size: file.size, arrayBuffer: () => file.arrayBuffer() };
}
