import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDevice } from '../../device';
import { useApi } from '../../runtime/RuntimeContext';
import { fetchExportFile } from './exportFile';

/** Fetches the export and opens the phone's save dialog. Unmounting aborts the fetch. */
export function useExportData() {
  const api = useApi();
  const { files } = useDevice();
  const abortController = useRef<AbortController>(undefined);

  useEffect(() => () => abortController.current?.abort(), []);

  return useMutation({
    async mutationFn() {
      abortController.current = new AbortController();
      const file = await fetchExportFile(api, abortController.current.signal);
      return files.exportFile(file);
    },
  });
}
