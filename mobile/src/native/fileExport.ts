import {
  CachesDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import type { TextFile } from '../device';

export async function exportFile({
  fileName,
  mimeType,
  contents,
}: TextFile): Promise<'saved' | 'cancelled'> {
  const temporaryPath = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(temporaryPath, contents, 'utf8');
  try {
    const [savedDocument] = await saveDocuments({
      sourceUris: [encodeURI(`file://${temporaryPath}`)],
      fileName,
      mimeType,
      copy: true,
    });
    if (savedDocument.error) {
      throw new Error(`Cannot save ${fileName}: ${savedDocument.error}`);
    }
    return 'saved';
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return 'cancelled';
    }
    throw error;
  } finally {
    await unlink(temporaryPath);
  }
}
