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
  return (await File.pickFileAsync({ mimeTypes })).result;
}
