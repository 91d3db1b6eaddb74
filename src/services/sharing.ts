import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** A local file. `name` is the last segment of its path. */
export interface OutgoingFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface SharingService {
  /** Opens the system's share sheet, and resolves when it closes. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Copies `file` to a directory that the user picks. It never replaces an existing file. */
  saveFile(file: OutgoingFile): Promise<'saved' | 'cancelled'>;
}

// The error codes of a dismissed picker, on Android and on iOS.
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

function findUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let candidate = name;
  for (let copyNumber = 2; usedNames.has(candidate); copyNumber += 1) {
    candidate = name.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
  }
  return candidate;
}

export const nativeSharing: SharingService = {
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  async saveFile({ uri, name, mimeType }) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';
    const bytes = await new File(uri).bytes();
    directory.createFile(findUnusedName(directory, name), mimeType).write(bytes);
    return 'saved';
  },
};
