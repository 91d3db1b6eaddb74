import { useMutation } from '@tanstack/react-query';

import { Button, playSaveHaptic, showToast } from '@/design-system';
import { useServices } from '@/services';
import type { OutgoingFile } from '@/services/sharing';
import { useUserData } from '@/sync';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json', pdf: 'application/pdf' };

interface FileButtonsProps {
  baseName: string;
  extension: keyof typeof MIME_TYPES;
  /** Puts the content at `path`, through FileService. */
  writeFile: (path: string) => Promise<void>;
  isDisabled?: boolean;
}

/** The Share and Save buttons of a file that leaves the app. */
export function FileButtons({ baseName, extension, writeFile, isDisabled }: FileButtonsProps) {
  const { files, sharing } = useServices();
  const outputDirectory = `${useUserData().directoryPath}/outgoing`;

  async function prepareFile(): Promise<OutgoingFile> {
    // The previous file stays until now, since Android apps read it after the share sheet closes.
    await files.deleteDirectory(outputDirectory);
    const name = `${baseName}.${extension}`;
    const path = `${outputDirectory}/${name}`;
    await writeFile(path);
    const uri = await files.findUri(path);
    if (!uri) throw new Error(`writeFile left no file at ${path}`);
    return { uri, name, mimeType: MIME_TYPES[extension] };
  }

  const share = useMutation({
    mutationFn: async () => sharing.shareFile(await prepareFile()),
    onError: () => showToast("Couldn't share the file. Please try again."),
  });
  const save = useMutation({
    mutationFn: async () => sharing.saveFile(await prepareFile()),
    onSuccess: (outcome) => {
      if (outcome === 'cancelled') return;
      playSaveHaptic();
      showToast('File saved');
    },
    onError: () => showToast("Couldn't save the file. Try another folder."),
  });

  return (
    <>
      <Button
        label={`Share ${extension.toUpperCase()}`}
        isDisabled={isDisabled || save.isPending}
        isLoading={share.isPending}
        onPress={share.mutate}
      />
      <Button
        variant="text"
        label="Save to a folder"
        isDisabled={isDisabled || share.isPending}
        isLoading={save.isPending}
        onPress={save.mutate}
      />
    </>
  );
}
